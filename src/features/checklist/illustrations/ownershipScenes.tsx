import React from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import {
  ImeiChip,
  Label,
  PhoneShape,
  ReceiptShape,
  ResultBadge,
  TextLine,
} from './shapes';
import type {SceneProps} from './shapes';

const OUTLINE_WIDTH = 2.5;

export function ListingScene({
  colors,
  isIphone,
}: SceneProps): React.JSX.Element {
  const renderFacts = (x: number, y: number): React.JSX.Element[] =>
    ['Model', 'Storage'].map((fact, index) => (
      <G key={fact} transform={`translate(${x} ${y + index * 26})`}>
        <Rect width={80} height={21} rx={6} fill={colors.accentTint} />
        <Label x={6} y={15} anchor="start" color="accent">
          {fact}
        </Label>
        <Path d="M63 10.5h10" stroke={colors.accent} strokeWidth={4} />
      </G>
    ));
  return (
    <>
      <Rect
        x={28}
        y={10}
        width={100}
        height={140}
        rx={12}
        stroke={colors.text}
        strokeWidth={OUTLINE_WIDTH}
      />
      <Rect
        x={38}
        y={20}
        width={80}
        height={46}
        rx={7}
        fill={colors.warnTint}
      />
      <Rect
        x={68}
        y={26}
        width={20}
        height={34}
        rx={5}
        stroke={colors.warn}
        strokeWidth={2}
      />
      <Circle cx={74} cy={32} r={2} fill={colors.warn} />
      <Label x={38} y={84} anchor="start">
        Listing
      </Label>
      {renderFacts(38, 92)}
      <Path
        d="M138 102h44M138 128h44"
        stroke={colors.pass}
        strokeWidth={2}
        strokeDasharray="1 6"
      />
      <ResultBadge x={160} y={115} result="pass" />
      <PhoneShape x={192} y={10} width={100} height={144} isIphone={isIphone}>
        <Label x={9} y={38} anchor="start">
          {isIphone ? 'About' : 'About phone'}
        </Label>
        <TextLine x={10} y={50} width={80} />
        <TextLine x={10} y={64} width={56} />
        {renderFacts(10, 82)}
      </PhoneShape>
    </>
  );
}

export function BlacklistScene({colors}: SceneProps): React.JSX.Element {
  return (
    <>
      <Rect
        x={40}
        y={10}
        width={240}
        height={140}
        rx={14}
        stroke={colors.text}
        strokeWidth={OUTLINE_WIDTH}
      />
      <Path d="M41.5 38h237" stroke={colors.border} strokeWidth={1.5} />
      <Path
        d="M55 24h0.1M65 24h0.1M75 24h0.1"
        stroke={colors.secondaryText}
        strokeWidth={5}
      />
      <Label x={160} y={28} color="secondaryText">
        Example only
      </Label>
      <Rect
        x={56}
        y={50}
        width={164}
        height={32}
        rx={9}
        stroke={colors.border}
        strokeWidth={1.5}
      />
      <ImeiChip x={61} y={55} />
      <Rect x={228} y={50} width={36} height={32} rx={9} fill={colors.accent} />
      <Circle
        cx={244.5}
        cy={64.5}
        r={6}
        stroke={colors.onAccent}
        strokeWidth={2.2}
      />
      <Path d="M249 69l4.5 4.5" stroke={colors.onAccent} strokeWidth={2.2} />
      <Rect
        x={56}
        y={92}
        width={208}
        height={46}
        rx={10}
        fill={colors.passTint}
      />
      <Path
        d="M82 100l12 4.5v10c0 8-5 13-12 16c-7-3-12-8-12-16v-10z"
        fill={colors.pass}
      />
      <Path
        d="M77 115l3.5 3.5l7-7.5"
        stroke={colors.onAccent}
        strokeWidth={2.4}
      />
      <Label x={104} y={119} anchor="start" color="pass">
        The result to look for
      </Label>
    </>
  );
}

export function ProofScene({colors, isIphone}: SceneProps): React.JSX.Element {
  return (
    <>
      <ReceiptShape x={44} y={16} />
      <Path
        d="M138 87h44"
        stroke={colors.pass}
        strokeWidth={2}
        strokeDasharray="1 6"
      />
      <ResultBadge x={160} y={87} result="pass" />
      <PhoneShape x={192} y={8} width={84} height={144} isIphone={isIphone}>
        <Label x={11} y={36} anchor="start">
          About
        </Label>
        <TextLine x={11} y={48} width={62} />
        <ImeiChip x={7} y={68} />
        <TextLine x={11} y={104} width={62} />
        <TextLine x={11} y={117} width={40} />
      </PhoneShape>
    </>
  );
}
