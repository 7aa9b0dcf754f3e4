import Check from 'lucide-react-native/icons/check';
import Pointer from 'lucide-react-native/icons/pointer';
import React, {useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {darkColors} from '../../../../config/designTokens';
import {
  RELEASE_TIMEOUT_MS,
  REQUIRED_FINGER_COUNT,
} from '../../../../config/touchGrid';
import {getCoveragePercent} from '../../../../domain/touch/touchGrid';
import type {GridProgress} from '../../../../domain/touch/touchGrid';
import type {Observable} from '../../../../services/createObservable';
import {AppText} from '../../../../shared/components/AppText';
import {Pill} from '../../../../shared/components/Pill';
import {OverlayPanel} from '../../OverlayPanel';
import {GridCells} from './GridCells';

/** The only part of the grid screen that renders again, and only when `grid` changes. */
export function GridProgressView({
  grid,
}: {
  grid: Observable<GridProgress>;
}): React.JSX.Element {
  const progress = useSyncExternalStore(grid.subscribe, grid.getState);
  const coveragePercent = getCoveragePercent(progress);
  return (
    <>
      <GridCells
        paintedCells={progress.paintedCells}
        unpaintedColor={darkColors.border}
      />
      <OverlayPanel>
        <AppText variant="verdict">{coveragePercent}%</AppText>
        <AppText isCentered>
          {coveragePercent < 100
            ? 'Paint every square'
            : 'Now touch with two fingers'}
        </AppText>
        <View>
          {progress.maxFingerCount >= REQUIRED_FINGER_COUNT ? (
            <Pill
              tone="pass"
              icon={Check}
              label={`${progress.maxFingerCount} fingers detected`}
            />
          ) : (
            <Pill icon={Pointer} label="Use two fingers at once" />
          )}
        </View>
        <AppText variant="caption" color="secondaryText" isCentered>
          Stuck? Lift your fingers for {RELEASE_TIMEOUT_MS / 1000} seconds.
        </AppText>
      </OverlayPanel>
    </>
  );
}
