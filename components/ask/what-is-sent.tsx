import { Text } from '../ui/text';

/** Shown both when asking for consent and in the privacy policy, so that the two agree. */
export function WhatIsSent() {
  return (
    <>
      <Text>
        Answers are written by Claude, an AI from Anthropic. Our server passes it your question,
        recent messages, passages from our sources, today’s pair and your birth pair. With your
        birth year, that pair would narrow your birthday to a date or two.
      </Text>
      <Text>
        Your birth date, time and place are never sent. Our server keeps nothing, unless you report
        an answer. Anthropic has its own retention policy.
      </Text>
    </>
  );
}
