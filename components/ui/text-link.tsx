import { StyleSheet } from 'react-native';

import { SPACE } from '../../lib/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface TextLinkProps {
  label: string;
  /** A link leads somewhere; a button acts where it is. */
  role?: 'link' | 'button';
  centred?: boolean;
  onPress(): void;
}

export function TextLink({ label, role = 'link', centred, onPress }: TextLinkProps) {
  return (
    <Touchable
      role={role}
      onPress={() => onPress()}
      style={centred ? styles.centred : styles.leading}
    >
      <Text variant="caption" color="turquoise" centred={centred} style={styles.text}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  leading: { alignSelf: 'flex-start' },
  centred: { alignSelf: 'center' },
  text: { fontWeight: '600', paddingVertical: SPACE.sm },
});
