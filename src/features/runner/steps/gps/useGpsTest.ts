import {useEffect, useState} from 'react';
import {GPS} from '../../../../config/sensors';
import {
  gradeLocationFix,
  NO_FIX_GRADE,
} from '../../../../domain/sensors/gradeLocation';
import type {LocationGrade} from '../../../../domain/sensors/gradeLocation';
import {useIsScreenActive} from '../../../../shared/hooks/useIsScreenActive';
import {useServices} from '../../../../shared/providers/ServicesProvider';

export interface GpsSearch {
  status: 'searching' | 'disabled' | 'finished';
  /** The best so far. */
  grade: LocationGrade;
  elapsedMs: number;
}

const COUNTDOWN_INTERVAL_MS = 1000;
const INITIAL_SEARCH: GpsSearch = {
  status: 'searching',
  grade: NO_FIX_GRADE,
  elapsedMs: 0,
};

/** An unfinished search, including a `disabled` one, restarts when the screen becomes active. */
export function useGpsTest(hasPrecisePermission: boolean): GpsSearch {
  const {location} = useServices();
  const [search, setSearch] = useState(INITIAL_SEARCH);
  const shouldSearch =
    useIsScreenActive() && hasPrecisePermission && search.status !== 'finished';

  useEffect(() => {
    if (!shouldSearch) {
      return;
    }
    const startedAtMs = Date.now();
    let grade = NO_FIX_GRADE;

    function showProgress(): void {
      const elapsedMs = Date.now() - startedAtMs;
      const isFinished = grade.result === 'pass' || elapsedMs >= GPS.timeoutMs;
      if (isFinished) {
        stopSearch();
      }
      setSearch({
        status: isFinished ? 'finished' : 'searching',
        grade,
        elapsedMs,
      });
    }

    function stopSearch(): void {
      clearInterval(interval);
      stopWatching();
    }

    const interval = setInterval(showProgress, COUNTDOWN_INTERVAL_MS);
    const stopWatching = location.watchFixes({
      onFix(fix) {
        grade = gradeLocationFix(grade, fix, startedAtMs);
        showProgress();
      },
      onDisabled() {
        stopSearch();
        setSearch({...INITIAL_SEARCH, status: 'disabled'});
      },
    });
    setSearch(INITIAL_SEARCH);
    return stopSearch;
  }, [location, shouldSearch]);

  return search;
}
