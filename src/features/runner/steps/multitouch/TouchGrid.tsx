import React, {useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {NativeTouchEvent} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {darkColors} from '../../../../config/designTokens';
import {
  NO_PROGRESS_TIMEOUT_MS,
  RELEASE_TIMEOUT_MS,
} from '../../../../config/touchGrid';
import {gradeMultitouch, paintGrid} from '../../../../domain/touch/touchGrid';
import type {
  GridProgress,
  TouchPoint,
} from '../../../../domain/touch/touchGrid';
import {createObservable} from '../../../../services/createObservable';
import {BackInterceptor} from '../../../../shared/components/BackInterceptor';
import {useIsScreenActive} from '../../../../shared/hooks/useIsScreenActive';
import {useFullScreen} from '../../useFullScreen';
import {FingerRings} from './FingerRings';
import type {FingerPositions} from './FingerRings';
import {GridProgressView} from './GridProgressView';

interface TouchGridProps {
  initialProgress: GridProgress;
  /** Called on a pass and on a timeout. It must be referentially stable. */
  onClose: (progress: GridProgress) => void;
}

/** Painting along an edge triggers Android's back gesture. */
function ignoreBackAction(): void {}

export function TouchGrid({
  initialProgress,
  onClose,
}: TouchGridProps): React.JSX.Element {
  const {width, height} = useSafeAreaFrame();
  const isScreenActive = useIsScreenActive();
  const [grid] = useState(() => createObservable(initialProgress));
  const fingerPositions: FingerPositions = useSharedValue<
    FingerPositions['value']
  >([]);
  const previousTouchesRef = useRef<TouchPoint[]>([]);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useFullScreen();

  const closeAfter = useCallback(
    (timeoutMs: number) => {
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(() => onClose(grid.getState()), timeoutMs);
    },
    [grid, onClose],
  );

  useEffect(() => {
    if (isScreenActive) {
      closeAfter(NO_PROGRESS_TIMEOUT_MS);
      return () => clearTimeout(timerRef.current);
    }
  }, [closeAfter, isScreenActive]);

  function trackTouches(nativeTouches: NativeTouchEvent[]): void {
    const touches = nativeTouches.map(({identifier, pageX, pageY}) => ({
      id: identifier,
      x: pageX / width,
      y: pageY / height,
    }));
    const isFirstContact = previousTouchesRef.current.length === 0;
    const progress = paintGrid(
      grid.getState(),
      previousTouchesRef.current,
      touches,
    );
    const hasProgressed = progress !== grid.getState();
    previousTouchesRef.current = touches;
    fingerPositions.set(
      nativeTouches.map(({pageX, pageY}) => ({x: pageX, y: pageY})),
    );

    if (hasProgressed) {
      grid.updateState(progress);
    }
    if (gradeMultitouch(progress)?.result === 'pass') {
      onClose(progress);
    } else if (touches.length === 0) {
      closeAfter(RELEASE_TIMEOUT_MS);
    } else if (hasProgressed || isFirstContact) {
      closeAfter(NO_PROGRESS_TIMEOUT_MS);
    }
  }

  return (
    <View
      accessible
      role="application"
      aria-label="Touch grid. Paint every square with two fingers."
      style={styles.grid}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderStart={event => trackTouches(event.nativeEvent.touches)}
      onResponderMove={event => trackTouches(event.nativeEvent.touches)}
      onResponderEnd={event => trackTouches(event.nativeEvent.touches)}
      onResponderRelease={() => trackTouches([])}
      onResponderTerminate={() => trackTouches([])}>
      <BackInterceptor onBack={ignoreBackAction} />
      <GridProgressView grid={grid} />
      <FingerRings positions={fingerPositions} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: darkColors.background,
    userSelect: 'none',
  },
});
