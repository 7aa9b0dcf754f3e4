import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../config/designTokens';
import type {PhoneFamily} from '../../../domain/inspection/types';
import {Card} from '../../../shared/components/Card';
import {ResultPill} from '../../../shared/components/ResultPill';
import {useTheme} from '../../../shared/providers/ThemeProvider';
import type {ExampleScreen} from './exampleScreen';
import {MOTIFS} from './motifs';
import type {MotifName} from './motifs';
import {PhoneDrawing} from './PhoneDrawing';

interface ExampleComparisonProps {
  motifName: MotifName;
  phoneFamily: PhoneFamily;
  examples: readonly {
    screen: ExampleScreen;
    result: 'pass' | 'warn' | 'fail';
  }[];
}

/** Shows what the phone looks like for each answer, side by side. */
export function ExampleComparison({
  motifName,
  phoneFamily,
  examples,
}: ExampleComparisonProps): React.JSX.Element {
  const {colors} = useTheme();
  const {Glyph, Scene} = MOTIFS[motifName];
  return (
    <Card style={styles.card}>
      {examples.map(({screen, result}) => {
        const color = colors[result];
        const motifProps = {isPassing: result === 'pass', color, colors};
        return (
          <View
            key={result}
            accessible
            role="img"
            aria-label={`Example of ${screen.caption}: ${screen.rowTitle}, ${screen.rowValue}`}
            style={styles.example}>
            <View style={styles.drawing}>
              <PhoneDrawing
                screen={screen}
                highlightColor={color}
                hasIsland={phoneFamily === 'iphone'}
                rowGlyph={<Glyph {...motifProps} />}>
                <Scene {...motifProps} />
              </PhoneDrawing>
            </View>
            <View style={styles.caption}>
              <ResultPill result={result} label={screen.caption} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', padding: spacing.md},
  example: {flex: 1, alignItems: 'center', gap: spacing.xs},
  drawing: {width: 144, maxWidth: '100%', height: 160},
  caption: {maxWidth: '100%'},
});
