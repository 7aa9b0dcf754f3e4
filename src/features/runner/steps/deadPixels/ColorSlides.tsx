import React, {useEffect, useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {AppText} from '../../../../shared/components/AppText';
import {BackInterceptor} from '../../../../shared/components/BackInterceptor';
import {useDoubleTapGuard} from '../../../../shared/hooks/useDoubleTapGuard';
import {useIsScreenActive} from '../../../../shared/hooks/useIsScreenActive';
import {useServices} from '../../../../shared/providers/ServicesProvider';
import {OverlayPanel} from '../../OverlayPanel';
import {useFullScreen} from '../../useFullScreen';
import {SLIDES} from './slides';

/** The hint then disappears, so that it hides no pixel. */
const HINT_DURATION_MS = 1800;

interface ColorSlidesProps {
  slideIndex: number;
  onAdvance: () => void;
  onClose: () => void;
}

export function ColorSlides({
  slideIndex,
  onAdvance,
  onClose,
}: ColorSlidesProps): React.JSX.Element {
  const {deviceControls} = useServices();
  const isScreenActive = useIsScreenActive();
  const {pointerEvents} = useDoubleTapGuard();
  const {name, color, hint} = SLIDES[slideIndex];
  useFullScreen();

  useEffect(() => {
    if (isScreenActive) {
      deviceControls.setFullBrightness(true);
      return () => deviceControls.setFullBrightness(false);
    }
  }, [deviceControls, isScreenActive]);

  return (
    <Pressable
      role="button"
      aria-label={`${name} slide, ${slideIndex + 1} of ${SLIDES.length}. ${hint}. Next colour`}
      onPress={onAdvance}
      style={[styles.slide, {backgroundColor: color, pointerEvents}]}>
      <BackInterceptor onBack={onClose} />
      <SlideHint key={slideIndex} slideIndex={slideIndex} />
    </Pressable>
  );
}

function SlideHint({
  slideIndex,
}: {
  slideIndex: number;
}): React.JSX.Element | null {
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => {
    // The first hint also has to explain the sudden full screen.
    const timer = setTimeout(
      () => setIsVisible(false),
      HINT_DURATION_MS * (slideIndex === 0 ? 2 : 1),
    );
    return () => clearTimeout(timer);
  }, [slideIndex]);
  if (!isVisible) {
    return null;
  }
  return (
    <OverlayPanel>
      <AppText variant="label" color="secondaryText" isCentered>
        {`Dead pixels · ${slideIndex + 1}\u00A0of\u00A0${SLIDES.length}`}
      </AppText>
      <AppText variant="heading" isCentered>
        {SLIDES[slideIndex].hint}
      </AppText>
      <AppText variant="caption" color="secondaryText" isCentered>
        Tap anywhere to go on
      </AppText>
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({slide: {flex: 1}});
