import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import { citation } from '../../lib/content/citation';
import { daySign } from '../../lib/content/signs';
import { bringToForeground, flip, goToDate, heading, openApp, tap, wait } from '../support/app';
import { DAY, newPhone, onboardedPhone, passTime } from '../support/phone';

const ringCell = (sign) => screen.getByLabelText(sign, { includeHiddenElements: true });

test('check 1: a fresh install on 23 August 1521 shows 1 Coatl', async () => {
  await openApp(newPhone('1521-08-23T12:00'));
  await tap('Skip');
  expect(heading('1 Coatl')).toBeVisible();
});

test('check 2: 260 days on is the same pair, and 13 days on the same number with another sign', async () => {
  await openApp(await onboardedPhone());
  expect(heading('6 Xochitl')).toBeVisible();
  await goToDate(15, 1, 2026);
  expect(heading('6 Acatl')).toBeVisible();
  await goToDate(19, 9, 2026);
  expect(heading('6 Xochitl')).toBeVisible();
});

describe('browsing', () => {
  test.each([
    ['Next day', '7 Cipactli'],
    ['Previous day', '5 Quiahuitl'],
    ['13 Mazatl', '13 Mazatl'],
  ])('the button “%s” shows %s', async (button, pair) => {
    await openApp(await onboardedPhone());
    await tap(button);
    expect(heading(pair)).toBeVisible();
  });

  test('a swipe to the left shows the next day', async () => {
    await openApp(await onboardedPhone());
    await act(async () =>
      fireGestureHandler(getByGestureTestId('dial-swipe'), [
        { state: State.END, translationX: -80 },
      ]),
    );
    expect(heading('7 Cipactli')).toBeVisible();
  });

  test('a step gives a light haptic', async () => {
    const phone = { ...(await onboardedPhone()), tick: jest.fn() };
    await openApp(phone);
    await tap('Next day');
    expect(phone.tick).toHaveBeenCalledTimes(1);
  });

  test('another day offers no scenario', async () => {
    await openApp(await onboardedPhone());
    await tap('Previous day');
    expect(screen.queryByText('Today’s scenario')).toBeNull();
  });

  test('an impossible date is named as such', async () => {
    await openApp(await onboardedPhone());
    await goToDate(29, 2, 2023);
    expect(screen.getByText(/February 2023 has 28 days/)).toBeVisible();
  });

  test('the calendar stops at its first day', async () => {
    await openApp(await onboardedPhone());
    await goToDate(1, 1, 1);
    expect(screen.getByLabelText('Previous day')).toBeDisabled();
  });

  test('turning the dial does not render its glyphs again', async () => {
    await openApp(await onboardedPhone());
    const propsOfDeer = () => ringCell('Mazatl').findAllByType(Path)[0].props;
    const before = propsOfDeer();
    await tap('Next day');
    expect(propsOfDeer()).toBe(before);
  });
});

test('the day turns when the app comes to the foreground', async () => {
  const phone = await onboardedPhone();
  await openApp(phone);
  passTime(phone, DAY);
  await bringToForeground();
  expect(heading('7 Cipactli')).toBeVisible();
});

describe('the Sources sheet', () => {
  // The sheet warns that its scroll view has no native handle, which no test can give it.
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => console.warn.mockRestore());

  test('it gives the anchor in both calendars', async () => {
    await openApp(await onboardedPhone());
    await tap(/why uncertain/);
    expect(screen.getByText(/13 August 1521 in the Julian.*23 August 1521/)).toBeOnTheScreen();
  });

  test('it closes when another screen opens', async () => {
    await openApp(await onboardedPhone());
    await tap(/why uncertain/);
    await act(async () => router.navigate('/about'));
    expect(heading('Sources')).toBeNull();
  });
});

describe('the day in depth', () => {
  test('it follows the browsed date', async () => {
    await openApp(await onboardedPhone());
    await goToDate(19, 3, 1955);
    for (const fact of ['Trecena of 1 Tecpatl', 'Chalchiuhtlicue', '8 Acatl', 'Day 123 of 260']) {
      expect(screen.getByText(fact)).toBeVisible();
    }
  });

  test('it says that sources differ on the patron of Rain', async () => {
    await openApp(await onboardedPhone({ at: '2026-01-01T09:00' }));
    expect(screen.getByText(/^Sources differ.*Tonatiuh/)).toBeVisible();
  });

  test('a fact leads to the page that it comes from', async () => {
    await openApp(await onboardedPhone({ at: '2026-01-03T09:00' }));
    await tap(citation(daySign(0).patron.sources));
    expect(screen.getByText(/The Gods of Mexico \(1923\), p+\. .*362/)).toBeVisible();
  });
});

test('a sign on the ring opens its page, with its next date', async () => {
  await openApp(await onboardedPhone());
  fireEvent.press(ringCell('Coatl'));
  await wait();
  expect(heading('Coatl')).toBeVisible();
  expect(screen.getByText('Next on 7 January 2026')).toBeVisible();
});

test.each(['/sign/20', '/entry/2026-02-30', '/guide/none', '/source/none_1', '/nowhere'])(
  'the broken link %s offers the way to Today',
  async (url) => {
    await openApp(await onboardedPhone(), url);
    await tap('Go to Today');
    expect(heading('6 Xochitl')).toBeVisible();
  },
);

test('a crash offers a restart', async () => {
  const silenced = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await onboardedPhone();
  await openApp(phone);
  await flip(phone, { corpus: 'crashes' });
  await tap(/^The dial shows/);
  await tap('Restart Citlali');
  expect(heading('6 Xochitl')).toBeVisible();
  silenced.mockRestore();
});
