import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '../../hooks/use-colors';
import { FONTS, LIMITED_TEXT_SCALE } from '../../lib/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: 'ink' | 'muted' | 'cochineal' | 'turquoise' | 'background';
  centred?: boolean;
}

export function Text({ variant = 'body', color = 'ink', centred, style, ...props }: TextProps) {
  const colors = useColors();
  const isLarge = ['display', 'title', 'name'].includes(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? LIMITED_TEXT_SCALE : undefined}
      style={[
        styles.text,
        variants[variant],
        { color: colors[color] },
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32 },
  name: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 27 },
  prose: { fontFamily: FONTS.regular, fontSize: 19, lineHeight: 27 },
  gloss: { fontFamily: FONTS.italic, fontSize: 19, lineHeight: 25 },
  body: { fontSize: 17, lineHeight: 25 },
  label: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});

const styles = StyleSheet.create({
  // Alegreya's default figures make "1 Coatl" read as "I Coatl".
  text: { fontVariant: ['lining-nums'] },
  centred: { textAlign: 'center' },
});
