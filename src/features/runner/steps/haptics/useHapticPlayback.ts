import {useEffect, useState} from 'react';
import {
  HAPTIC_PATTERN_INTERVAL_MS,
  HAPTIC_START_DELAY_MS,
} from '../../../../config/controls';
import {useIsScreenActive} from '../../../../shared/hooks/useIsScreenActive';
import {useServices} from '../../../../shared/providers/ServicesProvider';
import {TEST_PATTERNS} from './testPatterns';
import type {TestPattern} from './testPatterns';

interface HapticPlayback {
  /** The pattern that played last; null before the first. */
  currentPattern: TestPattern | null;
  /** Increases on each playback, also of the same pattern. */
  playCount: number;
  /** Ends the automatic sequence and plays `pattern`. */
  replayPattern: (pattern: TestPattern) => void;
}

/** Plays each test pattern once. The sequence pauses while the screen is not active. */
export function useHapticPlayback(): HapticPlayback {
  const {haptics} = useServices();
  const isActive = useIsScreenActive();
  const [playCount, setPlayCount] = useState(0);
  const [selectedPattern, setSelectedPattern] = useState<TestPattern | null>(
    null,
  );

  useEffect(() => {
    if (!isActive || selectedPattern || playCount >= TEST_PATTERNS.length) {
      return;
    }
    const timer = setTimeout(
      () => {
        haptics.playPattern(TEST_PATTERNS[playCount].key);
        setPlayCount(playCount + 1);
      },
      playCount === 0 ? HAPTIC_START_DELAY_MS : HAPTIC_PATTERN_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [haptics, isActive, playCount, selectedPattern]);

  useEffect(() => {
    if (isActive) {
      return () => haptics.cancelPattern();
    }
  }, [haptics, isActive]);

  return {
    currentPattern: selectedPattern ?? TEST_PATTERNS[playCount - 1] ?? null,
    playCount,
    replayPattern(pattern) {
      haptics.playPattern(pattern.key);
      setSelectedPattern(pattern);
      setPlayCount(count => count + 1);
    },
  };
}
