import React from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {fixedColors, spacing} from '../../../../config/designTokens';
import {
  selectLensCamera,
  selectTorchCamera,
} from '../../../../domain/camera/selectCamera';
import type {CameraDevice, Lens} from '../../../../domain/camera/types';
import {Card} from '../../../../shared/components/Card';
import {Pill} from '../../../../shared/components/Pill';
import {PillRow} from '../../../../shared/components/PillRow';
import {useServices} from '../../../../shared/providers/ServicesProvider';
import {useTheme} from '../../../../shared/providers/ThemeProvider';
import {RESULT_APPEARANCE} from '../../../../shared/theme/resultAppearance';
import {LENS_CONTENT} from './lensContent';

type ModulePart = Lens | 'flashlight';

const LENSES: Lens[] = ['front', 'wide', 'ultrawide', 'telephoto'];
const PART_CIRCLES = [
  {part: 'ultrawide', x: 62, y: 60, radius: 22},
  {part: 'wide', x: 62, y: 114, radius: 22},
  {part: 'telephoto', x: 110, y: 87, radius: 22},
  {part: 'flashlight', x: 112, y: 47, radius: 8},
] as const;

interface CameraModuleCardProps {
  devices: CameraDevice[];
  absentPart: ModulePart;
  /** Whether this model is built with `absentPart`. */
  isExpected: boolean;
}

/** Draws the rear cameras that were found, and outlines the part that was not. */
export function CameraModuleCard({
  devices,
  absentPart,
  isExpected,
}: CameraModuleCardProps): React.JSX.Element {
  const {colors} = useTheme();
  const {platform} = useServices().deviceInfo;
  const absentAppearance =
    RESULT_APPEARANCE[isExpected ? 'warn' : 'unsupported'];
  const isFound = (part: ModulePart): boolean =>
    (part === 'flashlight'
      ? selectTorchCamera(devices)
      : selectLensCamera(devices, part, platform)) !== null;

  return (
    <Card style={styles.card}>
      <Svg aria-hidden width="100%" height={190} viewBox="0 0 240 190">
        <Path
          d="M14 190V52A42 42 0 0 1 56 10h128a42 42 0 0 1 42 42v138"
          fill={colors.accentTint}
          stroke={colors.text}
          strokeWidth={3}
        />
        <Rect
          x={28}
          y={26}
          width={116}
          height={122}
          rx={30}
          fill={colors.surface}
          stroke={colors.border}
          strokeWidth={2}
        />
        {PART_CIRCLES.map(({part, x, y, radius}) => (
          <G key={part} transform={`translate(${x} ${y})`}>
            {part === absentPart && (
              <Circle
                r={radius - 1}
                fill={colors[`${absentAppearance.tone}Tint`]}
                stroke={colors[absentAppearance.tone]}
                strokeWidth={2}
                strokeDasharray="5 5"
              />
            )}
            {isFound(part) && part === 'flashlight' && (
              <Circle
                r={radius}
                fill={colors.warnTint}
                stroke={colors.secondaryText}
              />
            )}
            {isFound(part) && part !== 'flashlight' && (
              <>
                <Circle
                  r={radius - 1}
                  fill={fixedColors.viewfinder}
                  stroke={colors.secondaryText}
                  strokeWidth={3}
                />
                <Circle r={9} fill={fixedColors.brand} />
                <Circle cx={-3} cy={-3} r={2.5} fill={fixedColors.onBrand} />
              </>
            )}
          </G>
        ))}
      </Svg>
      <PillRow style={styles.pills}>
        {LENSES.filter(isFound).map(lens => (
          <Pill key={lens} label={`${LENS_CONTENT[lens].name} found`} />
        ))}
        <Pill {...absentAppearance} label={`No ${absentPart}`} />
      </PillRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg},
  pills: {justifyContent: 'center'},
});
