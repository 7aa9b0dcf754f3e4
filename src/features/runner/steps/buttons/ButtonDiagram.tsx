import React from 'react';
import Svg, {Text} from 'react-native-svg';
import {fontFamilies} from '../../../../config/designTokens';
import {BUTTON_TEST_ORDER} from '../../../../domain/buttons/gradeButtons';
import type {HardwareButton} from '../../../../domain/buttons/gradeButtons';
import type {PhoneFamily} from '../../../../domain/inspection/types';
import {useTheme} from '../../../../shared/providers/ThemeProvider';
import {PhoneBody, usePhoneCanvas} from '../PhoneBody';
import {ButtonMarker} from './ButtonMarker';
import type {ButtonPosition} from './ButtonMarker';
import type {PressCounts} from './useButtonTest';

interface ButtonDiagramProps {
  phoneFamily: PhoneFamily;
  pressCounts: PressCounts;
  nextButton: HardwareButton | undefined;
}

type ButtonLayout = Record<HardwareButton, ButtonPosition>;

const VOLUME_ABOVE_POWER: ButtonLayout = {
  volumeUp: {side: 'right', y: -68},
  volumeDown: {side: 'right', y: -26},
  power: {side: 'right', y: 28},
};

const BUTTON_LAYOUTS: Record<PhoneFamily, ButtonLayout> = {
  iphone: {
    volumeUp: {side: 'left', y: -56},
    volumeDown: {side: 'left', y: -14},
    power: {side: 'right', y: -36},
  },
  pixel: {
    power: {side: 'right', y: -68},
    volumeUp: {side: 'right', y: -14},
    volumeDown: {side: 'right', y: 28},
  },
  samsung: VOLUME_ABOVE_POWER,
  otherAndroid: VOLUME_ABOVE_POWER,
};

/** A phone with its buttons where `phoneFamily` has them, and the count on its screen. */
export function ButtonDiagram({
  phoneFamily,
  pressCounts,
  nextButton,
}: ButtonDiagramProps): React.JSX.Element {
  const {colors} = useTheme();
  const canvas = usePhoneCanvas();
  const pressedCount = BUTTON_TEST_ORDER.filter(
    button => pressCounts[button] > 0,
  ).length;
  return (
    <Svg {...canvas} aria-hidden>
      {BUTTON_TEST_ORDER.map(button => (
        <ButtonMarker
          key={button}
          button={button}
          position={BUTTON_LAYOUTS[phoneFamily][button]}
          pressCount={pressCounts[button]}
          isNext={button === nextButton}
        />
      ))}
      <PhoneBody
        screenColor={nextButton ? colors.accentTint : colors.passTint}
      />
      <Text
        y={6}
        textAnchor="middle"
        fontFamily={fontFamilies.extraBold}
        fontSize={56}
        fill={colors.text}>
        {pressedCount}
      </Text>
      <Text
        y={36}
        textAnchor="middle"
        fontFamily={fontFamilies.regular}
        fontSize={24}
        fill={colors.secondaryText}>
        {`of ${BUTTON_TEST_ORDER.length}`}
      </Text>
    </Svg>
  );
}
