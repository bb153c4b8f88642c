import { Alert } from 'react-native';

import { confirm } from '../../lib/device/confirm';

function showAlert({ destructive = true } = {}) {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = confirm({
    title: 'Delete?',
    message: 'It is final.',
    action: 'Delete',
    destructive,
  });
  const [, , buttons, options] = alert.mock.lastCall!;
  return {
    answer,
    options,
    button: (label: string) => buttons?.find(({ text }) => text === label),
  };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s gives %s', async (label, confirmed) => {
  const { answer, button } = showAlert();

  button(label)?.onPress?.();

  expect(await answer).toBe(confirmed);
});

test('dismissing the alert gives false', async () => {
  const { answer, options } = showAlert();

  options?.onDismiss?.();

  expect(await answer).toBe(false);
});

test.each([
  [true, 'destructive'],
  [false, 'default'],
])('with destructive %s, the action’s style is %s', (destructive, style) => {
  expect(showAlert({ destructive }).button('Delete')?.style).toBe(style);
});
