import React from 'react';
import {Path, Rect} from 'react-native-svg';
import {Label, PhoneShape, ReceiptShape, ResultBadge} from './shapes';
import type {SceneProps} from './shapes';

/** What the seller brings: the box, the charged phone and the receipt. */
export function MeetingScene({
  colors,
  isIphone,
}: SceneProps): React.JSX.Element {
  return (
    <>
      <Rect
        x={22}
        y={36}
        width={78}
        height={110}
        rx={8}
        fill={colors.warnTint}
        stroke={colors.text}
        strokeWidth={2.5}
      />
      <Rect
        x={46}
        y={50}
        width={30}
        height={52}
        rx={7}
        stroke={colors.warn}
        strokeWidth={2}
      />
      <Path
        d="M39 118v14M44 118v14M47 118v14M54 118v14M60 118v14M63 118v14M69 118v14M76 118v14M79 118v14M83 118v14"
        stroke={colors.text}
        strokeWidth={1.6}
      />
      <PhoneShape x={119} y={12} width={76} height={134} isIphone={isIphone}>
        <Rect
          x={16}
          y={48}
          width={41}
          height={23}
          rx={6}
          stroke={colors.pass}
          strokeWidth={2}
        />
        <Rect x={20} y={52} width={33} height={15} rx={3} fill={colors.pass} />
        <Path d="M61 57v5" stroke={colors.pass} strokeWidth={2.5} />
        <Label x={38} y={90} color="pass">
          100%
        </Label>
      </PhoneShape>
      <ResultBadge x={192} y={18} result="pass" />
      <ReceiptShape x={214} y={18} />
    </>
  );
}
