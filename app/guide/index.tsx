import { router } from 'expo-router';
import { View } from 'react-native';

import { Glyph } from '../../components/glyph/glyph';
import { Row } from '../../components/ui/row';
import { Screen } from '../../components/ui/screen';
import { Section } from '../../components/ui/section';
import { Text } from '../../components/ui/text';
import { NUMBER_COUNT } from '../../lib/calendar/pair';
import { numberNote, topicNotes } from '../../lib/content/guide';
import { dayNumber } from '../../lib/content/numbers';
import { SIGN_NAMES } from '../../lib/content/sign-names';
import { daySign } from '../../lib/content/signs';
import { range } from '../../lib/range';

function openNote(id: string) {
  router.navigate(`/guide/${id}`);
}

export default function GuideScreen() {
  return (
    <Screen>
      <Text variant="prose">
        Each note keeps two voices apart: what the books record, with the page, and Citlali’s own
        reading.
      </Text>
      <Section title="The twenty signs">
        <View>
          {SIGN_NAMES.map(({ nahuatl, gloss }, signIndex) => (
            <Row
              key={nahuatl}
              picture={<Glyph signIndex={signIndex} size={44} />}
              title={`${nahuatl}, ${gloss}`}
              detail={daySign(signIndex).quality}
              onPress={() => router.navigate(`/sign/${signIndex}`)}
            />
          ))}
        </View>
      </Section>
      <Section title="The thirteen numbers">
        <View>
          {range(NUMBER_COUNT).map((index) => {
            const { id, title } = numberNote(index + 1);
            const { intensity } = dayNumber(index + 1);
            return <Row key={id} title={title} detail={intensity} onPress={() => openNote(id)} />;
          })}
        </View>
      </Section>
      <Section title="The tradition">
        <View>
          {topicNotes().map(({ id, title }) => (
            <Row key={id} title={title} onPress={() => openNote(id)} />
          ))}
        </View>
      </Section>
    </Screen>
  );
}
