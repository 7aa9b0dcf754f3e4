import Pointer from 'lucide-react-native/icons/pointer';
import React, {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {chartColors, darkColors, radius} from '../../../../config/designTokens';
import type {ThemeColors} from '../../../../config/designTokens';
import {
  EMPTY_GRID,
  getCoveragePercent,
  gradeMultitouch,
} from '../../../../domain/touch/touchGrid';
import type {GridProgress} from '../../../../domain/touch/touchGrid';
import {Card} from '../../../../shared/components/Card';
import {StatTile} from '../../../../shared/components/StatTile';
import {WrappingRow} from '../../../../shared/components/WrappingRow';
import {useThemedStyles} from '../../../../shared/theme/useThemedStyles';
import {StepFrame} from '../../StepFrame';
import {GridCells} from './GridCells';
import {TouchGrid} from './TouchGrid';

const HEADINGS = {
  passed: {title: 'The whole screen responds'},
  unfinished: {
    title: 'Did you finish painting?',
    instruction:
      'If a red square stays unpainted however you touch it, or a second finger is ignored, choose **Fail**.',
  },
};

export function MultitouchStep(): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const [progress, setProgress] = useState(EMPTY_GRID);
  const [isPainting, setIsPainting] = useState(true);
  const closeGrid = useCallback((finalProgress: GridProgress) => {
    setProgress(finalProgress);
    setIsPainting(false);
  }, []);

  if (isPainting) {
    return <TouchGrid initialProgress={progress} onClose={closeGrid} />;
  }
  const proposal = gradeMultitouch(progress);
  const hasPassed = proposal?.result === 'pass';
  return (
    <StepFrame
      {...HEADINGS[hasPassed ? 'passed' : 'unfinished']}
      proposal={proposal}
      primaryAction={
        hasPassed
          ? undefined
          : {
              label: 'Keep painting',
              icon: Pointer,
              onPress: () => setIsPainting(true),
            }
      }>
      <Card
        accessible
        role="img"
        aria-label="Map of the squares that responded"
        style={styles.map}>
        <View style={styles.phone}>
          <GridCells
            paintedCells={progress.paintedCells}
            unpaintedColor={proposal ? chartColors.fail : darkColors.border}
          />
        </View>
      </Card>
      <WrappingRow>
        <StatTile label="Coverage" value={`${getCoveragePercent(progress)}%`} />
        <StatTile
          label="Fingers at once"
          value={String(progress.maxFingerCount)}
        />
      </WrappingRow>
    </StepFrame>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    map: {alignItems: 'center'},
    phone: {
      width: 112,
      height: 222,
      overflow: 'hidden',
      borderRadius: radius.hero,
      borderWidth: 3,
      borderColor: colors.text,
      backgroundColor: darkColors.background,
    },
  });
}
