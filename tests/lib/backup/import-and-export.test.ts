import { MAX_BACKUP_BYTES, readBackup } from '../../../lib/backup/backup-file';
import { describeImport } from '../../../lib/backup/messages';
import {
  backupOf,
  exportFrom,
  holdBack,
  importInto,
  launchStores,
  newPhone,
  onboardedPhone,
  stored,
  storedEntries,
  storedKeys,
  storesOn,
  TODAY,
} from '../../support/phone';
import sample from '../../support/samples/backup-format-1.json';

async function phoneThatChose(choiceIndex) {
  const phone = await onboardedPhone();
  await storesOn(phone).practice.getState().choose(TODAY, choiceIndex);
  return phone;
}

describe('import', () => {
  test('it says what it added', async () => {
    const { summary } = await importInto(newPhone(), sample);
    expect(describeImport(summary)).toBe(
      'Added 2 days of practice, 1 conversation and your birth details.',
    );
  });

  test('a second time it adds nothing', async () => {
    const phone = newPhone();
    await importInto(phone, sample);
    const before = new Map(phone.values);
    const { summary } = await importInto(phone, sample);
    expect(describeImport(summary)).toBe('Nothing new was added from that backup.');
    expect(phone.values).toEqual(before);
  });

  test('the phone’s choice for a date wins', async () => {
    const phone = await phoneThatChose(0);
    await importInto(phone, await exportFrom(await phoneThatChose(2)));
    expect(storedEntries(phone)).toMatchObject([{ choiceIndex: 0 }]);
  });

  test('the phone’s birth date wins, and takes no time or place from another', async () => {
    const phone = await onboardedPhone({ birthDate: '1980-05-05' });
    await importInto(phone, sample);
    expect(stored(phone, 'profile')).toMatchObject({
      birthDate: '1980-05-05',
      birthTime: null,
      birthPlaceLabel: null,
    });
  });

  test('a birth date in the future is not taken', async () => {
    const phone = await onboardedPhone();
    await importInto(phone, { ...sample, profile: { ...sample.profile, birthDate: '2999-01-01' } });
    expect(stored(phone, 'profile').birthDate).toBeNull();
  });

  describe('of an answer to a question that failed on this phone', () => {
    async function openUnanswered() {
      const [conversation] = sample.conversations;
      const { question } = conversation.exchanges[0];
      const exchanges = [{ status: 'failed', question, failure: { kind: 'offline' } }];
      const phone = await onboardedPhone();
      await importInto(phone, { ...sample, conversations: [{ ...conversation, exchanges }] });
      phone.files.toPick = JSON.stringify(sample);
      const { chat, backup } = await launchStores(phone);
      await chat.getState().open(storedKeys(phone, 'conversation/')[0]);
      return { phone, chat, backup, question };
    }

    test('it shows in the open conversation', async () => {
      const { chat, backup } = await openUnanswered();
      await backup.getState().importFile();
      expect(chat.getState().conversation.exchanges[0].status).toBe('sent');
    });

    test('it outlasts a retry that fails afterwards', async () => {
      const { phone, chat, backup, question } = await openUnanswered();
      const reply = holdBack(phone.askServer, 'ask');
      const retry = chat.getState().retry(question);
      await backup.getState().importFile();
      reply.release('malformed');
      await retry;
      expect(chat.getState().conversation.exchanges[0].status).toBe('sent');
    });
  });

  test('a conversation continued on both phones keeps the questions of both', async () => {
    const [one, other] = [await onboardedPhone(), await onboardedPhone()];
    for (const [phone, question] of [
      [one, 'On one'],
      [other, 'On the other'],
    ]) {
      await importInto(phone, sample);
      const { open, send } = (await launchStores(phone)).chat.getState();
      await open(storedKeys(phone, 'conversation/')[0]);
      await send(question);
    }
    await importInto(one, await exportFrom(other));
    const { exchanges } = stored(one, storedKeys(one, 'conversation/')[0]);
    expect(exchanges.slice(-2).map(({ question }) => question.text)).toEqual([
      'On one',
      'On the other',
    ]);
  });

  test.each([
    ['2020-01-01T00:00:00.000Z', '2020'],
    ['2030-01-01T00:00:00.000Z', '2026'],
  ])('of 2026 and %s, the earlier first launch is kept', async (firstLaunchAt, year) => {
    const phone = await onboardedPhone();
    await importInto(phone, { ...sample, profile: { ...sample.profile, firstLaunchAt } });
    expect(stored(phone, 'profile').firstLaunchAt).toMatch(new RegExp(`^${year}`));
  });

  test('it grants neither entitlement nor consent', async () => {
    const phone = newPhone();
    const entitlement = { status: 'active', checkedAt: phone.clock.now().toISOString() };
    await importInto(phone, {
      ...sample,
      entitlement,
      profile: { ...sample.profile, aiConsent: true },
    });
    expect(phone.values.has('entitlement')).toBe(false);
    expect(stored(phone, 'profile').aiConsent).toBe(false);
  });

  test.each([0, 1, 2, 3, 4])('interrupted after %i writes, it can be run again', async (writes) => {
    const phone = newPhone();
    const { multiSet } = phone.storage;
    const write = jest.spyOn(phone.storage, 'multiSet');
    for (let done = 0; done < writes; done += 1) write.mockImplementationOnce(multiSet);
    write.mockRejectedValueOnce(new Error('The disk is full'));
    expect((await importInto(phone, sample)).problem).toMatch(/stopped part-way/);

    await importInto(phone, sample);
    const { practice, conversations, passages } = sample;
    expect(JSON.parse(await exportFrom(phone))).toMatchObject({
      practice,
      conversations,
      passages,
    });
  });

  test('a file over 64 MB is refused unread', async () => {
    const phone = newPhone();
    const readText = jest.fn();
    jest
      .spyOn(phone.backupFiles, 'pick')
      .mockResolvedValue({ bytes: MAX_BACKUP_BYTES + 1, readText });
    expect((await importInto(phone, sample)).problem).toMatch(/over 64 MB/);
    expect(readText).not.toHaveBeenCalled();
  });

  test('a damaged year on the phone is left alone and reported, and the rest is imported', async () => {
    const phone = await onboardedPhone();
    phone.values.set('practice/2025', 'damaged');
    const { summary, problem } = await importInto(phone, sample);
    expect(phone.values.get('practice/2025')).toBe('damaged');
    expect(problem).toMatch(/left out 1 part/);
    expect(summary.days).toBe(1);
  });
});

describe('export', () => {
  test('it says when damaged data is missing from the file', async () => {
    const phone = await onboardedPhone();
    phone.values.set('practice/2025', 'damaged');
    const { backup } = storesOn(phone);
    await backup.getState().exportFile();
    expect(backup.getState().problem).toMatch(/lacks 1 part/);
  });

  test('it leaves out the oldest conversations, and says so, rather than pass 64 MB', async () => {
    const phone = await onboardedPhone();
    const history = backupOf(phone, { days: 80, conversations: 80 });
    for (const conversation of history.conversations) {
      const data = { ...conversation, title: 'a'.repeat(900_000) };
      phone.values.set(
        `conversation/${data.createdAt}/${data.id}`,
        JSON.stringify({ format: 1, data }),
      );
    }
    const { backup } = storesOn(phone);
    await backup.getState().exportFile();
    expect(Buffer.byteLength(phone.files.shared)).toBeLessThanOrEqual(MAX_BACKUP_BYTES);
    expect(readBackup(phone.files.shared).backup.conversations[0].id).toBe(
      history.conversations[0].id,
    );
    expect(backup.getState().problem).toMatch(/oldest 6 conversations/);
  });
});
