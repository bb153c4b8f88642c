import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { fillOf, GLYPH_GRID, GLYPH_STROKE, OUTLINE } from '../../lib/glyphs/drawing';
import { glyphForSign } from '../../lib/glyphs/glyph-for-sign';

interface GlyphProps {
  signIndex: number;
  size: number;
}

/** Decorative: whatever shows a glyph also names its sign in words. */
export const Glyph = memo(function Glyph({ signIndex, size }: GlyphProps) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${GLYPH_GRID} ${GLYPH_GRID}`} aria-hidden>
      <G stroke={OUTLINE} strokeWidth={GLYPH_STROKE} strokeLinecap="round" strokeLinejoin="round">
        {glyphForSign(signIndex).map((shape, layer) => (
          <Path key={layer} d={shape.d} fill={fillOf(shape)} />
        ))}
      </G>
    </Svg>
  );
});
