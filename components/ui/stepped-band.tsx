import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../hooks/use-colors';

const HEIGHT = 9;
const STEPPED_PEAK = 'h3v-3h3v-3h3v-3h3v3h3v3h3v3h3';
const PEAK_WIDTH = 21;
const PEAKS_ON_WIDEST_SCREEN = 60;

/** An ornament that fills the rest of a row. */
export function SteppedBand() {
  const colors = useColors();
  return (
    <View style={styles.band} aria-hidden>
      <Svg width={PEAK_WIDTH * PEAKS_ON_WIDEST_SCREEN} height={HEIGHT} style={styles.peaks}>
        <Path
          d={`M0 ${HEIGHT}${STEPPED_PEAK.repeat(PEAKS_ON_WIDEST_SCREEN)}Z`}
          fill={colors.ochre}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flex: 1, height: HEIGHT, overflow: 'hidden' },
  peaks: { position: 'absolute' },
});
