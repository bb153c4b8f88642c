import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { Medallion } from '../../components/glyph/medallion';
import { NoteBody } from '../../components/guide/note-body';
import { NothingHere } from '../../components/shell/nothing-here';
import { Quotation } from '../../components/sources/passage-card';
import { Row } from '../../components/ui/row';
import { Screen } from '../../components/ui/screen';
import { Section } from '../../components/ui/section';
import { Text } from '../../components/ui/text';
import { useStores } from '../../hooks/app-context';
import { useShowOnDial } from '../../hooks/use-show-on-dial';
import { useToday } from '../../hooks/use-today';
import { nextDateOfSign, pairForDate } from '../../lib/calendar/count';
import { formatDate } from '../../lib/calendar/format';
import { pairSchema } from '../../lib/calendar/pair';
import { signNote } from '../../lib/content/guide';
import { pairName, signName } from '../../lib/content/sign-names';
import { daySign } from '../../lib/content/signs';

export default function SignScreen() {
  const { data: signIndex } = pairSchema.shape.signIndex.safeParse(
    Number(useLocalSearchParams().signIndex),
  );
  const { library } = useStores();
  const today = useToday();
  const showOnDial = useShowOnDial();
  if (signIndex === undefined) return <NothingHere />;

  const { nahuatl, gloss } = signName(signIndex);
  const nextDate = nextDateOfSign(signIndex, today);
  const passage = library().passageForSign(signIndex);

  return (
    <Screen>
      <Medallion signIndex={signIndex} />
      <View>
        <Text variant="display" role="heading" centred>
          {nahuatl}
        </Text>
        <Text variant="gloss" color="muted" centred>
          {gloss} · “{daySign(signIndex).pronunciation}”
        </Text>
      </View>
      {nextDate !== null && (
        <Row
          title={`Next on ${formatDate(nextDate)}`}
          detail={`As ${pairName(pairForDate(nextDate))}`}
          onPress={() => showOnDial(nextDate)}
        />
      )}
      <NoteBody note={signNote(signIndex)} />
      {passage && (
        <Section title="From the books">
          <Quotation passage={passage} />
        </Section>
      )}
    </Screen>
  );
}
