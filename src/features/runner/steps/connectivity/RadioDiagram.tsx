import type {LucideIcon} from 'lucide-react-native';
import Headphones from 'lucide-react-native/icons/headphones';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Router from 'lucide-react-native/icons/router';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {radius} from '../../../../config/designTokens';
import type {Tone} from '../../../../config/designTokens';
import {RADIO_KEYS} from '../../../../domain/sensors/gradeConnectivity';
import type {RadioKey} from '../../../../domain/sensors/gradeConnectivity';
import {useTheme} from '../../../../shared/providers/ThemeProvider';
import {RESULT_APPEARANCE} from '../../../../shared/theme/resultAppearance';
import {PulseRing} from '../sensors/PulseRing';
import type {ConnectivityTest} from './useConnectivityTest';

const WIDTH = 272;
const HEIGHT = 124;
const NODE_SIZE = 48;

/** Each radio's counterpart, with its centre and its link to the phone. */
const NODES: Record<
  RadioKey,
  {icon: LucideIcon; x: number; y: number; link: string}
> = {
  wifi: {icon: Router, x: 36, y: 56, link: 'M114 100C84 100 70 92 58 78'},
  bluetooth: {icon: Headphones, x: 136, y: 26, link: 'M136 72V56'},
  cellular: {
    icon: RadioTower,
    x: 236,
    y: 56,
    link: 'M158 100C188 100 202 92 214 78',
  },
};

/** Decorative: `RadioRows` states the same results in words. */
export function RadioDiagram({
  grades,
}: Pick<ConnectivityTest, 'grades'>): React.JSX.Element {
  const {colors} = useTheme();

  function getTone(key: RadioKey): Tone {
    const {result} = grades[key];
    return result === 'pending' ? 'accent' : RESULT_APPEARANCE[result].tone;
  }

  return (
    <View aria-hidden style={styles.diagram}>
      <Svg width={WIDTH} height={HEIGHT}>
        {RADIO_KEYS.map(key => (
          <Path
            key={key}
            d={NODES[key].link}
            fill="none"
            stroke={colors[getTone(key)]}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeDasharray={getTone(key) === 'pass' ? undefined : [1, 6]}
          />
        ))}
        <Rect
          x={122}
          y={78}
          width={28}
          height={44}
          rx={7}
          fill={colors.surface}
          stroke={colors.text}
          strokeWidth={2.5}
        />
        <Path
          d="M133 84h6"
          stroke={colors.text}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
      {RADIO_KEYS.map(key => {
        const {icon: Icon, x, y} = NODES[key];
        const tone = getTone(key);
        return (
          <View
            key={key}
            style={[
              styles.node,
              {
                left: x - NODE_SIZE / 2,
                top: y - NODE_SIZE / 2,
                backgroundColor: colors[`${tone}Tint`],
              },
            ]}>
            {tone === 'accent' && <PulseRing size={1.5 * NODE_SIZE} />}
            <Icon color={colors[tone]} size={24} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {alignSelf: 'center'},
  node: {
    position: 'absolute',
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
