import React from 'react';
import type {ComponentType} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {G} from 'react-native-svg';
import {spacing} from '../../../config/designTokens';
import {Card} from '../../../shared/components/Card';
import {useTheme} from '../../../shared/providers/ThemeProvider';
import {SCENE_HEIGHT, SCENE_WIDTH} from './shapes';
import type {SceneProps} from './shapes';

interface SceneCardProps {
  scene: ComponentType<SceneProps>;
  isIphone: boolean;
}

/** A decorative drawing; the text beside it carries the same information. */
export function SceneCard({
  scene: Scene,
  isIphone,
}: SceneCardProps): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <Card aria-hidden style={styles.card}>
      <Svg
        width="100%"
        height={SCENE_HEIGHT}
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Scene colors={colors} isIphone={isIphone} />
        </G>
      </Svg>
    </Card>
  );
}

const styles = StyleSheet.create({card: {padding: spacing.sm}});
