import React from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {CAPTION_SIZE, Label, PhoneShape, ResultBadge, TextLine} from './shapes';
import type {SceneProps} from './shapes';

export function ManagementScene({
  colors,
  isIphone,
}: SceneProps): React.JSX.Element {
  const title = (
    <Label x={10} y={36} anchor="start">
      {isIphone ? 'Settings' : '9:41'}
    </Label>
  );
  const renderRows = (rowYs: number[]): React.JSX.Element[] =>
    rowYs.map(y => (
      <G key={y}>
        <Rect
          x={10}
          y={y}
          width={16}
          height={16}
          rx={5}
          fill={colors.accentTint}
        />
        <TextLine x={32} y={y + 5.5} width={70} />
      </G>
    ));
  const warningLines = isIphone
    ? ['This iPhone is', 'supervised']
    : ['Belongs to your', 'organization'];
  return (
    <>
      <PhoneShape x={28} y={12} width={116} height={144} isIphone={isIphone}>
        {title}
        {renderRows([48, 72, 96, 120])}
      </PhoneShape>
      <ResultBadge x={140} y={22} result="pass" />
      <PhoneShape x={176} y={12} width={116} height={144} isIphone={isIphone}>
        {title}
        <Rect
          x={6}
          y={46}
          width={104}
          height={40}
          rx={8}
          fill={colors.failTint}
          stroke={colors.fail}
          strokeWidth={1.5}
        />
        {warningLines.map((line, index) => (
          <Label key={line} x={58} y={63 + index * 14} size={12} color="fail">
            {line}
          </Label>
        ))}
        {renderRows([96, 120])}
      </PhoneShape>
      <ResultBadge x={288} y={22} result="fail" />
    </>
  );
}

export function EraseScene({colors, isIphone}: SceneProps): React.JSX.Element {
  const appIcons = Array.from({length: 12}, (_, index) => (
    <Rect
      key={index}
      x={9 + (index % 3) * 18}
      y={26 + Math.floor(index / 3) * 20}
      width={12}
      height={12}
      rx={isIphone ? 3.5 : 6}
      fill={
        [colors.accent, colors.pass, colors.accentTint, colors.warnTint][
          index % 4
        ]
      }
    />
  ));
  const stages = [
    {
      label: 'Erase',
      screen: (
        <Path
          d="M19 56a15 15 0 1 1 1 11M18 46v10h10"
          stroke={colors.fail}
          strokeWidth={3}
        />
      ),
    },
    {
      label: 'Join Wi-Fi',
      screen: (
        <Path
          d="M15 55a26 26 0 0 1 36 0M22 63a16 16 0 0 1 22 0M29 71a6 6 0 0 1 8 0"
          stroke={colors.accent}
          strokeWidth={3}
        />
      ),
    },
    {label: 'Home screen', screen: appIcons},
  ];
  return (
    <>
      {stages.map(({label, screen}, index) => (
        <G key={label} transform={`translate(${21 + index * 106} 14)`}>
          <PhoneShape x={0} y={0} width={66} height={118} isIphone={isIphone}>
            {screen}
          </PhoneShape>
          <Label x={33} y={137} size={CAPTION_SIZE} color="secondaryText">
            {label}
          </Label>
        </G>
      ))}
      <Path
        d="M104 66l7 7l-7 7M210 66l7 7l-7 7"
        stroke={colors.secondaryText}
        strokeWidth={2.5}
      />
      <ResultBadge x={297} y={18} result="pass" />
    </>
  );
}
