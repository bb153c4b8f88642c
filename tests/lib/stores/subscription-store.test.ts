import {
  DAY,
  holdBack,
  launchStores,
  newPhone,
  onboardedPhone,
  passTime,
  settle,
  stored,
} from '../../support/phone';
import { NO_BIRTH_DETAILS } from '../../../lib/profile/birth-details';

async function launchSubscriber(switches) {
  const phone = await onboardedPhone();
  phone.switches.setState({ subscribed: true, ...switches });
  const stores = await launchStores(phone);
  await settle();
  return { phone, ...stores, answer: () => stores.subscription.getState().answer?.status };
}

test('the store is asked again when the connection returns', async () => {
  const { phone, answer } = await launchSubscriber({ network: 'offline' });
  phone.switches.setState({ network: 'online' });
  await settle();
  expect(answer()).toBe('active');
});

test('a store that could not be reached is asked again a minute later', async () => {
  const { phone, day, answer } = await launchSubscriber({ store: 'unreachable' });
  phone.switches.setState({ store: 'reachable' });
  passTime(phone, 60_000);
  day.getState().readClock();
  await settle();
  expect(answer()).toBe('active');
});

test('an earlier failure does not stand while a later check waits for the store', async () => {
  const { phone, subscription, answer } = await launchSubscriber({ store: 'unreachable' });
  const first = holdBack(phone.billing, 'getEntitlement');
  const second = holdBack(phone.billing, 'getEntitlement');
  void subscription.getState().check();
  void subscription.getState().check();
  expect(answer()).toBeUndefined();
  first.release({ status: 'unreachable' });
  await second.called;
  expect(answer()).toBeUndefined();
});

test('a slow old answer does not undo a purchase', async () => {
  const { phone, subscription, answer } = await launchSubscriber({ subscribed: false });
  const slow = holdBack(phone.billing, 'getEntitlement');
  void subscription.getState().check();
  void subscription.getState().subscribe();
  await settle();
  slow.release({ status: 'none' });
  await settle();
  expect(answer()).toBe('active');
});

test('a purchase that the store does not yet confirm is pending', async () => {
  const { phone, subscription } = await launchSubscriber({ subscribed: false });
  jest.spyOn(phone.billing, 'subscribe').mockResolvedValue('purchased');
  expect(await subscription.getState().subscribe()).toBe('pending');
});

test('a subscriber who reinstalls is cached as active once onboarding ends', async () => {
  const phone = newPhone();
  phone.switches.setState({ subscribed: true });
  const { profile } = await launchStores(phone);
  await settle();
  await profile.getState().finishOnboarding(NO_BIRTH_DETAILS);
  await settle();
  expect(stored(phone, 'entitlement').status).toBe('active');
});

test('a cache whose read fails once is not replaced as if it were empty', async () => {
  const { phone, app } = await launchSubscriber({});
  passTime(phone, DAY);
  phone.switches.setState({ store: 'unreachable' });
  const cached = phone.values.get('entitlement');
  const store = holdBack(phone.billing, 'getEntitlement');
  phone.values.set('entitlement', 'unreadable for now');
  await app.getState().launch();
  phone.values.set('entitlement', cached);
  store.release({ status: 'unreachable' });
  await settle();
  expect(phone.values.get('entitlement')).toBe(cached);
});

test('an active answer that could not be saved still gives grace in the same run', async () => {
  const { phone, subscription } = await launchSubscriber({ subscribed: false });
  phone.switches.setState({ writes: 'fail', subscribed: true });
  await settle();
  phone.switches.setState({ store: 'unreachable' });
  await subscription.getState().check();
  expect(subscription.getState().cache.status).toBe('active');
});
