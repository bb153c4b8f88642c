import {
  birthProblems,
  NO_BIRTH_DETAILS,
  tidyBirthDetails,
} from '../../../lib/profile/birth-details';

test.each([
  ['no details', {}, []],
  ['today', { birthDate: '2026-01-02' }, []],
  ['1 January 1900', { birthDate: '1900-01-01' }, []],
  ['a place of 60 code points', { birthPlaceLabel: '🌵'.repeat(60) }, []],
  ['tomorrow', { birthDate: '2026-01-03' }, ['birthDate']],
  ['1899', { birthDate: '1899-12-31' }, ['birthDate']],
  ['30 February', { birthDate: '2000-02-30' }, ['birthDate']],
  ['24:00', { birthTime: '24:00' }, ['birthTime']],
  ['a place of 61', { birthPlaceLabel: 'a'.repeat(61) }, ['birthPlaceLabel']],
])('the fields at fault for %s', (_name, details, fields) => {
  expect(Object.keys(birthProblems({ ...NO_BIRTH_DETAILS, ...details }, '2026-01-02'))).toEqual(
    fields,
  );
});

test('a blank place is no place', () => {
  expect(tidyBirthDetails({ ...NO_BIRTH_DETAILS, birthPlaceLabel: '  ' })).toEqual(
    NO_BIRTH_DETAILS,
  );
});
