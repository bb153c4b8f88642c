import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/app-context';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useColors } from '../../hooks/use-colors';
import { MAX_QUESTION_CHARACTERS } from '../../lib/ask/protocol';
import { characterCount } from '../../lib/characters';
import { LIMITED_TEXT_SCALE, RADIUS, SPACE } from '../../lib/theme';
import { Input } from '../ui/field';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const SHOW_COUNT_FROM = 400;
const TOO_LONG = 'Too long to send.';

export function Composer({ waiting, onSend }: { waiting: boolean; onSend(text: string): void }) {
  const colors = useColors();
  const { draft, setDraft } = useStore(useStores().chat);
  // Not the input's `maxLength`, which counts UTF-16 units and silently cuts pasted text.
  const length = characterCount(draft.trim());
  const tooLong = length > MAX_QUESTION_CHARACTERS;
  useAnnouncement(tooLong ? TOO_LONG : null);

  return (
    <View style={[styles.composer, { borderColor: colors.rule }]}>
      <View style={styles.row}>
        <Input
          aria-label="Your question"
          placeholder="Ask a question"
          multiline
          value={draft}
          invalid={tooLong}
          onChangeText={setDraft}
          style={styles.input}
        />
        <Touchable
          aria-label="Send"
          disabled={waiting || length === 0 || tooLong}
          onPress={() => onSend(draft)}
          style={[styles.send, { backgroundColor: colors.cochineal }]}
        >
          <Icon name="send" color={colors.background} />
        </Touchable>
      </View>
      {length >= SHOW_COUNT_FROM && (
        <Text
          variant="caption"
          color={tooLong ? 'cochineal' : 'muted'}
          maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
        >
          {length} of {MAX_QUESTION_CHARACTERS} characters. {tooLong && TOO_LONG}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    gap: SPACE.xs,
    borderTopWidth: 1,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  input: { flex: 1, maxHeight: 120 },
  send: { width: 48, height: 48, alignItems: 'center', borderRadius: RADIUS },
});
