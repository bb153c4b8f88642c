import { screen } from '@testing-library/react-native';

import { PREDICTION_NOTE } from '../../lib/ask/prediction';
import { ask, flip, heading, openApp, openTab, restartApp, tap, type, wait } from '../support/app';
import { onboardedPhone } from '../support/phone';

const QUESTION = 'Who is Tlaloc?';
const NO_ANSWER = 'Couldn’t get an answer right now';
const OFFLINE = 'You’re offline — questions need a connection.';
const CITATION = /\(\d{4}\), pp?\. \d+/;

async function openAsk({ switches = {}, reply = undefined, ...profile } = {}) {
  const phone = await onboardedPhone(profile);
  const server = jest.spyOn(phone.askServer, 'ask');
  if (reply) server.mockResolvedValue({ citations: [], refusal: false, ...reply });
  phone.switches.setState(switches);
  await openApp(phone, '/ask');
  return { phone, server };
}

test('check 7: a question asked offline fails with the banner, and Retry brings an answer with a citation', async () => {
  const { phone } = await openAsk({ switches: { network: 'offline' } });
  await ask(QUESTION);
  expect(screen.getByText(OFFLINE)).toBeVisible();
  expect(screen.getByText(/^Not sent/)).toBeVisible();

  await flip(phone, { network: 'online' });
  await tap('Retry');
  expect(screen.getByText(CITATION)).toBeVisible();
  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
  expect(screen.queryByText(OFFLINE)).toBeNull();
});

describe('failures', () => {
  test('a question times out after 30 seconds', async () => {
    await openAsk({ switches: { answers: 'timeout' } });
    await ask(QUESTION);
    await wait(29_000);
    expect(screen.queryByText(NO_ANSWER)).toBeNull();
    await wait(1000);
    expect(screen.getByText(NO_ANSWER)).toBeVisible();
  });

  test.each([
    ['429', NO_ANSWER],
    ['network error', NO_ANSWER],
    ['malformed', NO_ANSWER],
    ['refusal', 'I can’t help with that.'],
  ])('a reply of the kind “%s” fails with its text and Retry', async (answers, text) => {
    await openAsk({ switches: { answers } });
    await ask(QUESTION);
    expect(screen.getByText(text)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  test('a refusal without text gets a fixed one', async () => {
    await openAsk({ reply: { text: '', refusal: true } });
    await ask(QUESTION);
    expect(screen.getByText('The AI declined to answer that question.')).toBeVisible();
  });

  test('a question left sending by a restart has failed when its conversation opens', async () => {
    const { phone } = await openAsk({ switches: { answers: 'timeout' } });
    await ask(QUESTION);
    await restartApp(phone, '/conversations');
    await tap(/^Who is Tlaloc/);
    expect(screen.getByText(NO_ANSWER)).toBeVisible();
  });

  test('a question that cannot be saved stays in the input and is not sent', async () => {
    const { server } = await openAsk({ switches: { writes: 'fail' } });
    await ask(QUESTION);
    expect(screen.getByText(/could not be saved/)).toBeVisible();
    expect(screen.getByDisplayValue(QUESTION)).toBeVisible();
    expect(server).not.toHaveBeenCalled();
  });
});

describe('answers', () => {
  test('a citation of a passage that was not sent is dropped', async () => {
    await openAsk({ reply: { text: 'A rain god.', citations: [{ passageId: 'unknown' }] } });
    await ask(QUESTION);
    expect(screen.getByText('A rain god.')).toBeVisible();
    expect(screen.queryByText(/passage/)).toBeNull();
  });

  test('a quotation card expands', async () => {
    await openAsk();
    await ask(QUESTION);
    expect(screen.getByText(/^Invented test text/)).toHaveProp('numberOfLines');
    await tap('Show the whole passage');
    expect(screen.getByText(/^Invented test text/)).not.toHaveProp('numberOfLines');
  });

  test('a question about the future gets the prediction note', async () => {
    await openAsk();
    await ask('Will I get the job?');
    expect(screen.getByText(PREDICTION_NOTE)).toBeVisible();
  });

  test('Report sends that one answer', async () => {
    const { phone } = await openAsk({ reply: { text: 'A rain god.' } });
    const report = jest.spyOn(phone.askServer, 'report');
    await ask(QUESTION);
    await tap('Report');
    expect(report).toHaveBeenCalledWith({ text: 'A rain god.' }, expect.anything());
  });

  test('a report that is not confirmed is not sent', async () => {
    const { phone } = await openAsk();
    const report = jest.spyOn(phone.askServer, 'report');
    jest.spyOn(phone, 'confirm').mockResolvedValue(false);
    await ask(QUESTION);
    await tap('Report');
    expect(report).not.toHaveBeenCalled();
  });
});

describe('consent', () => {
  test('the first question is sent only after the user agrees', async () => {
    const { server } = await openAsk({ aiConsent: false });
    await ask(QUESTION);
    expect(server).not.toHaveBeenCalled();
    await tap('Agree and send');
    expect(screen.getByText('AI-written answer')).toBeVisible();
  });

  test('declining keeps the question in the input', async () => {
    await openAsk({ aiConsent: false });
    await ask(QUESTION);
    await tap('Not now');
    expect(screen.getByDisplayValue(QUESTION)).toBeVisible();
  });

  test('after consent is withdrawn, even Retry asks for it again', async () => {
    await openAsk({ switches: { answers: '429' } });
    await ask(QUESTION);
    await openTab('Settings');
    await tap('Withdraw consent');
    await openTab('Ask');
    await tap('Retry');
    expect(heading('Before you ask')).toBeVisible();
  });
});

test.each([
  [500, false],
  [501, true],
])('with %i characters, counted as code points, Send is disabled: %s', async (length, disabled) => {
  await openAsk();
  await type('Your question', '🌵'.repeat(length));
  expect(screen.getByRole('button', { name: 'Send', disabled })).toBeVisible();
});

test('the chip shows today’s pair and the birth pair', async () => {
  await openAsk({ birthDate: '2000-01-01' });
  expect(screen.getByText('Today: 6 Xochitl · Born: 11 Ehecatl')).toBeVisible();
});

test.each([
  ['/', 'Ask about today', 'What does today mean?'],
  ['/birth-sign', 'Ask about my sign', 'What does my birth sign mean?'],
])('on %s, “%s” readies its question', async (url, button, question) => {
  await openApp(await onboardedPhone({ birthDate: '2000-01-01' }), url);
  await tap(button);
  expect(screen.getByDisplayValue(question)).toBeVisible();
});
