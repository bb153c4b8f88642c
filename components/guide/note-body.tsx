import { View } from 'react-native';

import type { GuideNote } from '../../lib/content/guide';
import { CitationLink } from '../sources/citation-link';
import { OwnVoice } from '../ui/own-voice';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

export function NoteBody({ note }: { note: GuideNote }) {
  return (
    <>
      <Section title="The record">
        {note.record.map(({ text, sources }) => (
          <View key={text}>
            <Text>{text}</Text>
            <CitationLink pages={sources} />
          </View>
        ))}
      </Section>
      <OwnVoice>
        <Text>{note.reading}</Text>
      </OwnVoice>
    </>
  );
}
