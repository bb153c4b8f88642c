import { useLocalSearchParams } from 'expo-router';

import { NoteBody } from '../../components/guide/note-body';
import { NothingHere } from '../../components/shell/nothing-here';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { noteById } from '../../lib/content/guide';

export default function NoteScreen() {
  const note = noteById(useLocalSearchParams<{ id: string }>().id);
  if (!note) return <NothingHere />;

  return (
    <Screen>
      <Text variant="display" role="heading">
        {note.title}
      </Text>
      <NoteBody note={note} />
    </Screen>
  );
}
