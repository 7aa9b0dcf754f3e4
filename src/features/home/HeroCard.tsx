import ScanLine from 'lucide-react-native/icons/scan-line';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {
  fixedColors,
  radius,
  spacing,
  verdictColors,
} from '../../config/designTokens';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';

const ILLUSTRATION_SIZE = 180;

export function HeroCard({onStart}: {onStart: () => void}): React.JSX.Element {
  return (
    <View style={styles.card}>
      <View style={styles.illustration}>
        <CheckedPhoneIllustration />
      </View>
      <View style={styles.copy}>
        <AppText
          role="heading"
          variant="title"
          style={[styles.text, styles.title]}>
          Check it before you pay
        </AppText>
        <AppText style={styles.text}>
          Locks, parts and 15 hardware tests in a few minutes.
        </AppText>
      </View>
      <Button
        label="New Inspection"
        variant="inverse"
        icon={ScanLine}
        onPress={onStart}
      />
    </View>
  );
}

function CheckedPhoneIllustration(): React.JSX.Element {
  const {onBrand} = fixedColors;
  return (
    <Svg
      width={ILLUSTRATION_SIZE}
      height={ILLUSTRATION_SIZE}
      viewBox="-90 -90 180 180"
      aria-hidden>
      <G
        fill="none"
        stroke={onBrand}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Circle r={60} strokeOpacity={0.2} />
        <Circle r={86} strokeOpacity={0.14} />
        <G transform="rotate(10)">
          <Rect
            x={-28}
            y={-46}
            width={56}
            height={92}
            rx={12}
            fill={onBrand}
            fillOpacity={0.16}
            strokeWidth={2.5}
          />
          <Path d="M-7 -37h14" strokeWidth={3} />
        </G>
        <Circle r={16} fill={onBrand} />
        <Path
          d="m-7 0 5 5 9-10"
          stroke={verdictColors.green.background}
          strokeWidth={3.5}
        />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.hero,
    backgroundColor: fixedColors.brand,
    overflow: 'hidden',
  },
  illustration: {position: 'absolute', top: -20, right: -38},
  copy: {gap: spacing.sm, paddingRight: 76},
  title: {paddingRight: '6%'},
  text: {color: fixedColors.onBrand},
});
