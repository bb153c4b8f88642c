import { act, screen } from '@testing-library/react-native';

import {
  ask,
  bringToForeground,
  flip,
  heading,
  openApp,
  openTab,
  restartApp,
  tap,
  wait,
} from '../support/app';
import { DAY, holdBack, HOUR, launchStores, onboardedPhone, passTime } from '../support/phone';

const paywall = () => heading('Keep your star growing');

async function phoneOnDay8(switches = {}) {
  const phone = await onboardedPhone({ birthDate: '2000-01-01' });
  passTime(phone, 8 * DAY);
  phone.switches.setState(switches);
  return phone;
}

test('check 8: after the trial, Ask shows the paywall while Today still works', async () => {
  await openApp(await phoneOnDay8());
  await openTab('Ask');
  expect(paywall()).toBeVisible();
  await tap('Not now');
  expect(heading('1 Tochtli')).toBeVisible();
});

test('check 9: a subscriber checked 24 hours ago is not paywalled offline', async () => {
  const phone = await phoneOnDay8({ subscribed: true });
  await (await launchStores(phone)).refresh();
  passTime(phone, 24 * HOUR);
  phone.switches.setState({ network: 'offline' });
  await openApp(phone, '/ask');
  await ask('Who is Tlaloc?');
  expect(paywall()).toBeNull();
  expect(screen.getByText(/^Not sent/)).toBeVisible();
});

describe('the gate', () => {
  test.each(['/scenario', '/star', '/ask', '/conversations', '/entry/2026-01-02'])(
    'a deep link to %s shows the paywall',
    async (url) => {
      await openApp(await phoneOnDay8(), url);
      expect(paywall()).toBeVisible();
    },
  );

  test.each([
    ['/birth-sign', '11 Ehecatl'],
    ['/sign/4', 'Coatl'],
    ['/guide', 'The twenty signs'],
    ['/settings', 'Your data'],
  ])('%s stays free, offline too', async (url, title) => {
    await openApp(await phoneOnDay8({ network: 'offline' }), url);
    expect(heading(title)).toBeVisible();
  });

  test('a subscriber sees no paywall while the store is slow', async () => {
    const phone = await phoneOnDay8();
    const store = holdBack(phone.billing, 'getEntitlement');
    await openApp(phone, '/star');
    expect(paywall()).toBeNull();
    await act(async () => store.release({ status: 'active', expiresAt: null }));
    await wait();
    expect(heading('Your star')).toBeVisible();
  });

  test('setting the clock back does not revive an ended trial', async () => {
    const phone = await phoneOnDay8({ network: 'offline' });
    await openApp(phone);
    passTime(phone, -7 * DAY);
    await restartApp(phone, '/star');
    expect(paywall()).toBeVisible();
  });

  test('a trial that ends while the app is open stays ended when the clock is set back', async () => {
    const phone = await onboardedPhone();
    await openApp(phone, '/star');
    passTime(phone, 7 * DAY);
    await wait(60_000);
    passTime(phone, -DAY);
    await bringToForeground();
    expect(paywall()).toBeVisible();
  });
});

describe('the paywall', () => {
  test('it shows the store’s own price', async () => {
    const phone = await phoneOnDay8();
    jest.spyOn(phone.billing, 'getPrice').mockResolvedValue('4,49 €');
    await openApp(phone, '/star');
    expect(screen.getByText('4,49 € a month')).toBeVisible();
  });

  test('without a price it offers to try again in place of Subscribe', async () => {
    const phone = await phoneOnDay8({ store: 'unreachable' });
    await openApp(phone, '/star');
    expect(screen.queryByText('Subscribe')).toBeNull();
    await flip(phone, { store: 'reachable' });
    await tap('Try again');
    expect(screen.getByText('Subscribe')).toBeVisible();
  });

  test('a purchase opens the screen that the user wanted', async () => {
    await openApp(await phoneOnDay8(), '/star');
    await tap('Subscribe');
    expect(heading('Your star')).toBeVisible();
  });

  test('a refused purchase shows a toast and changes nothing', async () => {
    await openApp(await phoneOnDay8({ purchase: 'refused' }), '/star');
    await tap('Subscribe');
    expect(screen.getByText(/did not complete the purchase/)).toBeOnTheScreen();
    expect(paywall()).toBeVisible();
  });

  test('a pending purchase unlocks only when the store confirms it', async () => {
    const phone = await phoneOnDay8({ purchase: 'pending' });
    await openApp(phone, '/star');
    await tap('Subscribe');
    expect(paywall()).toBeVisible();
    await flip(phone, { subscribed: true });
    expect(heading('Your star')).toBeVisible();
  });

  test('Restore with nothing to restore says so and stays expired', async () => {
    await openApp(await phoneOnDay8(), '/star');
    await tap('Restore purchases');
    expect(screen.getByText(/No active subscription was found/)).toBeOnTheScreen();
    expect(paywall()).toBeVisible();
  });
});

test('a buyer with an empty cache is active without a second purchase', async () => {
  const phone = await phoneOnDay8({ subscribed: true });
  const subscribe = jest.spyOn(phone.billing, 'subscribe');
  await openApp(phone, '/settings');
  expect(screen.getByText('Subscribed monthly')).toBeVisible();
  expect(subscribe).not.toHaveBeenCalled();
});

test('Settings shows the trial days left', async () => {
  const phone = await onboardedPhone();
  passTime(phone, 2 * DAY + HOUR);
  await openApp(phone, '/settings');
  expect(screen.getByText('Free trial: 5 days left')).toBeVisible();
});
