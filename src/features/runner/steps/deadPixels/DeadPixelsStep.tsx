import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, spacing} from '../../../../config/designTokens';
import type {ThemeColors} from '../../../../config/designTokens';
import {AppText} from '../../../../shared/components/AppText';
import {Card} from '../../../../shared/components/Card';
import {Notice} from '../../../../shared/components/Notice';
import {SpringPressable} from '../../../../shared/components/SpringPressable';
import {useThemedStyles} from '../../../../shared/theme/useThemedStyles';
import {deadPixelsGuide} from '../../guided/displayGuides';
import {StepFrame} from '../../StepFrame';
import {ColorSlides} from './ColorSlides';
import {SLIDES} from './slides';

/** The slides still to show: all of them at first, then one that the user reopens. */
const ALL_SLIDE_INDEXES = SLIDES.map((_, index) => index);

export function DeadPixelsStep(): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const [slideQueue, setSlideQueue] = useState(ALL_SLIDE_INDEXES);

  if (slideQueue.length > 0) {
    return (
      <ColorSlides
        slideIndex={slideQueue[0]}
        onAdvance={() => setSlideQueue(slideQueue.slice(1))}
        onClose={() => setSlideQueue([])}
      />
    );
  }
  return (
    <StepFrame
      title="Was every colour clean?"
      instruction="Tap a colour to see it again. Wipe the glass first: dust looks like a dead pixel.">
      <Card style={styles.swatches}>
        {SLIDES.map(({name, color}, index) => (
          <SpringPressable
            key={name}
            role="button"
            aria-label={`Show ${name} again`}
            onPress={() => setSlideQueue([index])}
            style={styles.swatch}>
            <View style={[styles.phone, {backgroundColor: color}]}>
              <View style={styles.notch} />
            </View>
            <AppText variant="pill" color="secondaryText">
              {name}
            </AppText>
          </SpringPressable>
        ))}
      </Card>
      <Notice
        tone="neutral"
        icon={TriangleAlert}
        message={`Choose Fail if ${deadPixelsGuide.faultSigns}`}
      />
    </StepFrame>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    swatches: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 0,
      rowGap: spacing.lg,
    },
    swatch: {width: '33.3%', alignItems: 'center', gap: 6},
    phone: {
      width: 60,
      height: 104,
      alignItems: 'center',
      borderRadius: radius.button,
      borderWidth: 2.5,
      borderColor: colors.text,
    },
    notch: {
      width: 18,
      height: 5,
      marginTop: 5,
      borderRadius: radius.pill,
      backgroundColor: colors.secondaryText,
    },
  });
}
