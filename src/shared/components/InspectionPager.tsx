import React, {Activity, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getNextPendingCheckKey} from '../../domain/inspection/progress';
import type {InspectionRecord} from '../../domain/inspection/types';
import {OpenPageContext} from '../hooks/useCheckNavigation';
import {useActiveInspection} from '../providers/ActiveInspectionProvider';
import type {InspectionPage} from '../routes';

interface InspectionPagerProps {
  initialPage: InspectionPage;
  renderPage: (page: InspectionPage) => ReactNode;
}

interface PagerState {
  currentPage: InspectionPage;
  /** Part of each page's key, so that every visit starts with new state. */
  exitCounts: Partial<Record<InspectionPage, number>>;
}

/** Returns the pages that an answer on `page` can open. */
function getUpcomingPages(
  page: InspectionPage,
  record: InspectionRecord | null,
): InspectionPage[] {
  if (page === 'setup') {
    return ['imei'];
  }
  if (page === 'verdict' || !record) {
    return [];
  }
  const nextKey = getNextPendingCheckKey(record, page);
  return nextKey ? [nextKey, 'verdict'] : ['verdict'];
}

function moveToPage(state: PagerState, page: InspectionPage): PagerState {
  const {currentPage, exitCounts} = state;
  if (page === currentPage) {
    return state;
  }
  const exitCount = (exitCounts[currentPage] ?? 0) + 1;
  return {
    currentPage: page,
    exitCounts: {...exitCounts, [currentPage]: exitCount},
  };
}

/**
 * Shows one page of an inspection, and pre-renders the upcoming ones while the user
 * reads it. A hidden `Activity` runs no effects, so those pages touch no hardware.
 */
export function InspectionPager({
  initialPage,
  renderPage,
}: InspectionPagerProps): React.JSX.Element {
  const {record} = useActiveInspection();
  const [{currentPage, exitCounts}, setPagerState] = useState<PagerState>({
    currentPage: initialPage,
    exitCounts: {},
  });

  function openPage(page: InspectionPage): void {
    setPagerState(state => moveToPage(state, page));
  }

  return (
    <OpenPageContext value={openPage}>
      {[currentPage, ...getUpcomingPages(currentPage, record)].map(page => (
        <Activity
          key={`${page}-${exitCounts[page] ?? 0}`}
          mode={page === currentPage ? 'visible' : 'hidden'}>
          <View
            testID={`page-${page}`}
            aria-hidden={page !== currentPage}
            style={styles.page}>
            {renderPage(page)}
          </View>
        </Activity>
      ))}
    </OpenPageContext>
  );
}

const styles = StyleSheet.create({page: {flex: 1}});
