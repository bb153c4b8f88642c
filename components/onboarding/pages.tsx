import { StyleSheet, View } from 'react-native';

import { useBackup } from '../../hooks/use-backup';
import type { BirthForm } from '../../hooks/use-birth-form';
import { BOOKS } from '../../lib/content/books';
import {
  isSameBirthDetails,
  NO_BIRTH_DETAILS,
  tidyBirthDetails,
} from '../../lib/profile/birth-details';
import { SPACE } from '../../lib/theme';
import { BirthFields } from '../birth/birth-fields';
import { SignTable } from '../glyph/sign-table';
import { BookCredit, CorrelationStudies } from '../sources/bibliography';
import { CorrelationLink } from '../sources/correlation-link';
import { Loading } from '../ui/loading';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { TextLink } from '../ui/text-link';

export const PAGE_TITLES = [
  'Every day has a name',
  'For reflection, not prediction',
  'Find your birth sign',
] as const;

function Introduction({ title, children }: { title: string; children: string }) {
  return (
    <View style={styles.introduction}>
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text>{children}</Text>
    </View>
  );
}

export function CountPage() {
  return (
    <Screen>
      <SignTable />
      <Introduction title={PAGE_TITLES[0]}>
        The Aztec count pairs one of twenty signs with a number from 1 to 13. All 260 pairs pass
        before one returns. Each day, Citlali offers you one short scenario, and your choices grow a
        star.
      </Introduction>
    </Screen>
  );
}

export function CorrelationPage() {
  return (
    <Screen>
      <Introduction title={PAGE_TITLES[1]}>
        No sign decides your day. Scholars also disagree on exactly how the count lines up with our
        calendar, so another may show a different sign. We follow Caso and Nicholson.
      </Introduction>
      <Section title="Sources">
        <BookCredit book={BOOKS['spence-1923']} />
        <CorrelationStudies />
        <CorrelationLink />
      </Section>
    </Screen>
  );
}

function ImportOffer() {
  const { working, problem, importFile } = useBackup();
  if (working) return <Loading label="Importing your backup" />;
  return (
    <>
      {problem !== null && <Notice message={problem} />}
      <TextLink role="button" label="Used Citlali before? Import a backup" onPress={importFile} />
    </>
  );
}

export function BirthPage({ form }: { form: BirthForm }) {
  return (
    <Screen>
      <Introduction title={PAGE_TITLES[2]}>
        Add your birth date if you like. These details stay on this phone.
      </Introduction>
      <BirthFields form={form} />
      {/* An import ends onboarding, and would take typed details with it. */}
      {isSameBirthDetails(tidyBirthDetails(form.details), NO_BIRTH_DETAILS) && <ImportOffer />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACE.sm },
});
