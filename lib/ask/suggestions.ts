export const ABOUT_TODAY = 'What does today mean?';
export const ABOUT_MY_SIGN = 'What does my birth sign mean?';

export const SUGGESTED_QUESTIONS = [
  ABOUT_TODAY,
  ABOUT_MY_SIGN,
  'Why does the count have 260 days?',
  'Who were the day-keepers?',
];
