import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {chartColors, radius} from '../../../../config/designTokens';
import type {CheckResult} from '../../../../domain/inspection/types';
import {useTheme} from '../../../../shared/providers/ThemeProvider';
import {RESULT_APPEARANCE} from '../../../../shared/theme/resultAppearance';
import {buildTickPath, TICK_ANGLES_DEG} from '../sensors/buildTickPath';
import {PulseRing} from '../sensors/PulseRing';

const SIZE = 196;
const CENTER = SIZE / 2;
const TICKS = buildTickPath(
  {center: CENTER, innerRadius: 84, outerRadius: 95},
  TICK_ANGLES_DEG,
);

interface BiometricScannerProps {
  isFace: boolean;
  /** Null while the prompt is showing. */
  result: CheckResult | null;
}

export function BiometricScanner({
  isFace,
  result,
}: BiometricScannerProps): React.JSX.Element {
  const {colors} = useTheme();
  const appearance = result && RESULT_APPEARANCE[result];
  const tone = appearance?.tone ?? 'accent';
  const Glyph = isFace ? ScanFace : FingerprintPattern;
  return (
    <View style={styles.scanner}>
      <Svg width={SIZE} height={SIZE}>
        <Path
          d={TICKS}
          stroke={tone === 'accent' ? colors.border : chartColors[tone]}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Circle cx={CENTER} cy={CENTER} r={70} fill={colors[`${tone}Tint`]} />
      </Svg>
      {!appearance && <PulseRing size={SIZE} />}
      <View style={styles.glyph}>
        <Glyph color={colors[tone]} size={84} strokeWidth={1.4} />
      </View>
      {appearance && (
        <View
          style={[
            styles.badge,
            {backgroundColor: colors[tone], borderColor: colors.surface},
          ]}>
          <appearance.icon color={colors.surface} size={22} strokeWidth={2.5} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: {alignItems: 'center', justifyContent: 'center'},
  glyph: {position: 'absolute'},
  badge: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    padding: 9,
    borderWidth: 4,
    borderRadius: radius.pill,
  },
});
