import React from 'react';
import {StyleSheet, View} from 'react-native';
import {Path} from 'react-native-svg';
import {spacing} from '../../../config/designTokens';
import type {PhoneFamily} from '../../../domain/inspection/types';
import {AppText} from '../../../shared/components/AppText';
import {Card} from '../../../shared/components/Card';
import {useTheme} from '../../../shared/providers/ThemeProvider';
import {PhoneDrawing} from './PhoneDrawing';

/** Shows the IMEI row of the About page in Settings. */
export function ImeiExample({
  phoneFamily,
}: {
  phoneFamily: PhoneFamily;
}): React.JSX.Element {
  const {colors} = useTheme();
  const isIphone = phoneFamily === 'iphone';
  const screen = {
    title: isIphone ? 'About' : 'About phone',
    rowTitle: 'IMEI',
    rowValue: '15 digits',
    caption: 'Look for the IMEI row, or dial *#06#.',
  };
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.drawing}>
        <PhoneDrawing
          screen={screen}
          highlightColor={colors.accent}
          hasIsland={isIphone}
          rowGlyph={
            <Path
              d="M4 5v14M9 5v14M12 5v14M17 5v14M20 5v14"
              stroke={colors.secondaryText}
              strokeWidth={1.6}
              strokeLinecap="round"
            />
          }>
          <Path
            d="M7 10h40m38 0h30M7 26h54m34 0h20M7 42h34m38 0h36"
            stroke={colors.border}
            strokeWidth={6}
            strokeLinecap="round"
          />
        </PhoneDrawing>
      </View>
      <AppText variant="caption" color="secondaryText" isCentered>
        {screen.caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: spacing.xs, padding: spacing.md},
  drawing: {width: 144, height: 160},
});
