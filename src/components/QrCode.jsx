// A QR code, black on white in either theme, as large as the screen has room for.
import {create} from 'qrcode';
import {useMemo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {CARD_RADIUS, GUTTER} from '../../assets/styles/themes';
import {toBytes} from '../net/bytes';

const QUIET_MODULES = 4;
const MAX_SIDE = 400;

const draw = (text, maskPattern) => {
  const {size, data} = create([{data: toBytes(text), mode: 'byte'}], {
    // A screen is not torn or stained, and larger modules are easier to read.
    errorCorrectionLevel: 'L',
    maskPattern,
  }).modules;
  const runs = [];
  for (let y = 0; y < size; y++) {
    const row = data.subarray(y * size, (y + 1) * size).join('');
    for (const {0: run, index: x} of row.matchAll(/1+/g)) {
      runs.push(`M${x} ${y}h${run.length}v1H${x}z`);
    }
  }
  const span = size + 2 * QUIET_MODULES;
  return {
    path: runs.join(''),
    viewBox: `${-QUIET_MODULES} ${-QUIET_MODULES} ${span} ${span}`,
  };
};

/** Text that `isRandom` is drawn faster, since any mask suits it. */
export const QrCode = ({text, label, isRandom = false}) => {
  const {width, height} = useWindowDimensions();
  const side = Math.min(width - 2 * GUTTER, height * 0.52, MAX_SIDE);
  const {path, viewBox} = useMemo(
    () => draw(text, isRandom ? 0 : undefined),
    [text, isRandom],
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width={side} height={side} viewBox={viewBox}>
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    backgroundColor: 'white',
    borderRadius: CARD_RADIUS,
  },
});
