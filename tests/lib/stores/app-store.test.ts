import {
  backupOf,
  holdBack,
  importInto,
  launchStores,
  onboardedPhone,
  settle,
  storedEntries,
  TODAY,
} from '../../support/phone';

test('launch reads only the profile, the entitlement and this year’s practice', async () => {
  const phone = await onboardedPhone();
  await importInto(phone, backupOf(phone, { days: 800, conversations: 5 }));
  const getItem = jest.spyOn(phone.storage, 'getItem');
  const getAllKeys = jest.spyOn(phone.storage, 'getAllKeys');
  await launchStores(phone);
  await settle();
  expect(new Set(getItem.mock.calls.flat())).toEqual(
    new Set(['profile', 'entitlement', 'practice/2026']),
  );
  expect(getAllKeys).not.toHaveBeenCalled();
});

test('launch does not load the corpus', async () => {
  const phone = await onboardedPhone();
  const loadCorpus = jest.spyOn(phone, 'loadCorpus');
  await launchStores(phone);
  await settle();
  expect(loadCorpus).not.toHaveBeenCalled();
});

test('a double tap saves the first choice, once', async () => {
  const phone = await onboardedPhone();
  const { choose } = (await launchStores(phone)).practice.getState();
  await Promise.all([choose(TODAY, 2), choose(TODAY, 0)]);
  expect(storedEntries(phone)).toMatchObject([{ choiceIndex: 2 }]);
});

describe('deleting all data', () => {
  test('with an answer and an entitlement check in flight, it leaves nothing stored or scheduled', async () => {
    const phone = await onboardedPhone({ reminderEnabled: true });
    const check = holdBack(phone.billing, 'getEntitlement');
    const answer = holdBack(phone.askServer, 'ask');
    const { app, chat, practice } = await launchStores(phone);
    await practice.getState().choose(TODAY, 0);
    void chat.getState().send('Who is Tlaloc?');
    const [{ passages }] = await answer.called;

    await app.getState().deleteAllData();
    check.release({ status: 'active', expiresAt: null });
    answer.release({ text: 'Late.', citations: [{ passageId: passages[0].id }], refusal: false });
    await settle();

    expect([...phone.values.keys()]).toEqual([]);
    expect(phone.reminders.scheduledTime()).toBeNull();
  });

  test('it aborts a request in flight', async () => {
    const phone = await onboardedPhone();
    const answer = holdBack(phone.askServer, 'ask');
    const { app, chat } = await launchStores(phone);
    void chat.getState().send('Who is Tlaloc?');
    const [, signal] = await answer.called;
    await app.getState().deleteAllData();
    answer.release(null);
    expect(signal.aborted).toBe(true);
  });

  test('it leaves no reminder when one was being turned on', async () => {
    const phone = await onboardedPhone();
    const permission = holdBack(phone.reminders, 'requestPermission');
    const { app, reminder } = await launchStores(phone);
    void reminder.getState().turnOn();
    const deletion = app.getState().deleteAllData();
    permission.release(true);
    await deletion;
    await settle();
    expect(phone.reminders.scheduledTime()).toBeNull();
  });

  test('it removes an exported file from the cache', async () => {
    const phone = await onboardedPhone();
    const { app, backup } = await launchStores(phone);
    await backup.getState().exportFile();
    await app.getState().deleteAllData();
    expect(phone.files.shared).toBeNull();
  });

  test('it stops an export that is under way', async () => {
    const phone = await onboardedPhone();
    const share = jest.spyOn(phone.backupFiles, 'share');
    const { app, backup } = await launchStores(phone);
    await Promise.all([backup.getState().exportFile(), app.getState().deleteAllData()]);
    expect(share).not.toHaveBeenCalled();
  });

  test('it does not claim success if the reminder cannot be cancelled', async () => {
    const phone = await onboardedPhone({ reminderEnabled: true });
    jest.spyOn(phone.reminders, 'cancel').mockRejectedValue(new Error('No service'));
    expect(await (await launchStores(phone)).app.getState().deleteAllData()).toBe(false);
  });

  test('it removes damaged values too', async () => {
    const phone = await onboardedPhone();
    phone.values.set('practice/2020', '{"format":1,"da');
    await (await launchStores(phone)).app.getState().deleteAllData();
    expect(phone.values.has('practice/2020')).toBe(false);
  });
});
