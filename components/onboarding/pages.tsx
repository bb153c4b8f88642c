import { StyleSheet, View } from 'react-native';

import { useBackup } from '../../hooks/use-backup';
import type { BirthForm } from '../../hooks/use-birth-form';
import { BOOKS } from '../../lib/content/books';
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
      <Introduction title="Every day has a name">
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
      <Introduction title="For reflection, not prediction">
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

export function BirthPage({ form }: { form: BirthForm }) {
  const backup = useBackup();
  return (
    <Screen>
      <Introduction title="Find your birth sign">
        Add your birth date if you like. These details stay on this phone.
      </Introduction>
      <BirthFields form={form} />
      {backup.problem !== null && <Notice message={backup.problem} />}
      {backup.working ? (
        <Loading label="Importing your backup" />
      ) : (
        <TextLink
          role="button"
          label="Used Citlali before? Import a backup"
          onPress={backup.importFile}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACE.sm },
});
