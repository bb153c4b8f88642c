import { parseAskUrl } from '../../lib/release-settings';

test.each(['https://ask.example.com', 'https://example.com:8443/citlali/'])(
  '%s is accepted',
  (url) => {
    expect(parseAskUrl(url)).toBe(url);
  },
);

test('space around a pasted address is dropped', () => {
  expect(parseAskUrl(' https://ask.example.com\n')).toBe('https://ask.example.com');
});

test.each([
  undefined,
  '',
  'ask.example.com',
  'http://ask.example.com',
  'https://',
  'https:ask.example.com',
  'https://ask example.com',
  'https://ask.example.com?key=1',
  'https://user:password@ask.example.com',
])('%p is refused with the name of the variable', (value) => {
  expect(() => parseAskUrl(value)).toThrow('EXPO_PUBLIC_ASK_URL');
});
