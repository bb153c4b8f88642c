import { NoBirthDate } from '../components/birth/no-birth-date';
import { CorrelationTable } from '../components/sources/correlation-table';
import { Screen } from '../components/ui/screen';
import { Section } from '../components/ui/section';
import { Text } from '../components/ui/text';
import { useProfile } from '../hooks/use-profile';
import { pairUnder } from '../lib/calendar/correlations';
import { formatDate } from '../lib/calendar/format';
import { pairName } from '../lib/content/sign-names';

export default function OtherCountsScreen() {
  const birthDate = useProfile().profile?.birthDate;
  if (!birthDate) return <NoBirthDate />;

  return (
    <Screen>
      <Text variant="title" role="heading">
        Why does another calendar give me a different sign?
      </Text>
      <Text>
        The 260 days always come in the same order, but calendars tie them to our dates in different
        ways. Move that tie by one day and every sign moves with it.
      </Text>
      <Section title={formatDate(birthDate)}>
        <CorrelationTable valueFor={(count) => pairName(pairUnder(count, birthDate))} />
      </Section>
    </Screen>
  );
}
