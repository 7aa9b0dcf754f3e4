import React, {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {ClipPath, Defs, G, Path, Rect} from 'react-native-svg';
import {radius, spacing} from '../../../config/designTokens';
import {Card} from '../../../shared/components/Card';
import {ResultPill} from '../../../shared/components/ResultPill';
import {RichText} from '../../../shared/components/RichText';
import {useTheme} from '../../../shared/providers/ThemeProvider';
import {SCENE_HEIGHT, SCENE_WIDTH} from './scenes/scene';
import type {TestGuide} from './testGuide';

/** The top of a phone, which continues below the edge of the picture. */
const PHONE_SHAPE = {width: SCENE_WIDTH, height: SCENE_HEIGHT + 30, rx: 17};

/** A healthy phone beside a faulty one. */
export function GuideIllustration({
  guide,
}: {
  guide: TestGuide;
}): React.JSX.Element {
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={`Pass: ${guide.healthyCaption}. Fail: ${guide.faultyCaption}.`}
        style={styles.examples}>
        <Example guide={guide} isFaulty={false} />
        <Example guide={guide} isFaulty />
      </View>
      <RichText
        variant="caption"
        color="secondaryText"
        isCentered>{`**Fail** if ${guide.faultSigns}`}</RichText>
    </Card>
  );
}

function Example({
  guide,
  isFaulty,
}: {
  guide: TestGuide;
  isFaulty: boolean;
}): React.JSX.Element {
  const {colors} = useTheme();
  const clipId = useId().replace(/\W/g, '');
  return (
    <View style={styles.example}>
      <View
        style={[
          styles.picture,
          {backgroundColor: isFaulty ? colors.failTint : colors.passTint},
        ]}>
        <Svg
          width={SCENE_WIDTH + 20}
          height={SCENE_HEIGHT + 12}
          viewBox={`-10 -12 ${SCENE_WIDTH + 20} ${SCENE_HEIGHT + 12}`}>
          <Defs>
            <ClipPath id={clipId}>
              <Rect {...PHONE_SHAPE} />
            </ClipPath>
          </Defs>
          <Rect {...PHONE_SHAPE} fill={colors.surface} />
          <G
            clipPath={`url(#${clipId})`}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round">
            <guide.Scene isFaulty={isFaulty} colors={colors} />
          </G>
          <G fill="none" stroke={colors.text} strokeLinecap="round">
            <Rect {...PHONE_SHAPE} strokeWidth={2.5} />
            <Path d="M-2 34v12M-2 53v12M102 42v20" strokeWidth={2.5} />
          </G>
        </Svg>
      </View>
      <View style={styles.caption}>
        <ResultPill
          result={isFaulty ? 'fail' : 'pass'}
          label={isFaulty ? guide.faultyCaption : guide.healthyCaption}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, padding: 10},
  examples: {flexDirection: 'row', gap: spacing.sm},
  example: {flex: 1, gap: spacing.sm},
  picture: {
    alignItems: 'center',
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  caption: {alignSelf: 'center', maxWidth: '100%'},
});
