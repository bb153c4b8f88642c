import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../hooks/use-colors';

const HEIGHT = 9;
const STEPPED_PEAK = 'h6v-3h3v-3h3v-3h3v3h3v3h3v3';
const PEAK_WIDTH = 21;

/** An ornament that fills the rest of a row with whole peaks. */
export function SteppedBand() {
  const colors = useColors();
  const [peaks, setPeaks] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setPeaks(Math.floor(nativeEvent.layout.width / PEAK_WIDTH))}
      style={styles.band}
    >
      <Svg width={PEAK_WIDTH * peaks} height={HEIGHT} style={styles.peaks}>
        <Path d={`M0 ${HEIGHT}${STEPPED_PEAK.repeat(peaks)}Z`} fill={colors.ochre} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flex: 1, height: HEIGHT },
  peaks: { position: 'absolute', right: 0 },
});
