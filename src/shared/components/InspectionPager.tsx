import React, {Activity, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getNextPendingCheckKey} from '../../domain/inspection/progress';
import type {InspectionRecord} from '../../domain/inspection/types';
import {PagerContext} from '../hooks/useCheckNavigation';
import {useActiveInspection} from '../providers/ActiveInspectionProvider';
import type {InspectionPage} from '../routes';
import {BackInterceptorScope} from './BackInterceptor';
import {PrerenderErrorBoundary} from './PrerenderErrorBoundary';

interface InspectionPagerProps {
  initialPage: InspectionPage;
  renderPage: (page: InspectionPage) => ReactNode;
}

interface PagerState {
  currentPage: InspectionPage;
  /** Set by `prerenderPage`, until the next page change. */
  requestedPage?: InspectionPage;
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

/** Ignores a request from a page that the user has left, such as after a slow write. */
function changePage(
  state: PagerState,
  sourcePage: InspectionPage,
  targetPage: InspectionPage,
): PagerState {
  const {currentPage, exitCounts} = state;
  if (sourcePage !== currentPage || targetPage === currentPage) {
    return state;
  }
  const exitCount = (exitCounts[currentPage] ?? 0) + 1;
  return {
    currentPage: targetPage,
    exitCounts: {...exitCounts, [currentPage]: exitCount},
  };
}

/**
 * Shows one page of an inspection, and pre-renders the upcoming ones while the user
 * reads it. A hidden `Activity` runs neither `useEffect` nor `useLayoutEffect`, so those
 * pages touch no hardware.
 */
export function InspectionPager({
  initialPage,
  renderPage,
}: InspectionPagerProps): React.JSX.Element {
  const {record} = useActiveInspection();
  const [{currentPage, requestedPage, exitCounts}, setPagerState] =
    useState<PagerState>({
      currentPage: initialPage,
      exitCounts: {},
    });

  function openPage(
    sourcePage: InspectionPage,
    targetPage: InspectionPage,
  ): void {
    setPagerState(state => changePage(state, sourcePage, targetPage));
  }

  function prerenderPage(page: InspectionPage): void {
    setPagerState(state => ({...state, requestedPage: page}));
  }

  const renderedPages = new Set([
    currentPage,
    ...getUpcomingPages(currentPage, record),
    requestedPage ?? currentPage,
  ]);
  return (
    <BackInterceptorScope>
      {[...renderedPages].map(page => (
        <PageSlot
          key={`${page}-${exitCounts[page] ?? 0}`}
          page={page}
          isCurrent={page === currentPage}
          onOpenPage={openPage}
          onPrerenderPage={prerenderPage}>
          {renderPage(page)}
        </PageSlot>
      ))}
    </BackInterceptorScope>
  );
}

interface PageSlotProps {
  page: InspectionPage;
  isCurrent: boolean;
  onOpenPage: (sourcePage: InspectionPage, targetPage: InspectionPage) => void;
  onPrerenderPage: (page: InspectionPage) => void;
  children: ReactNode;
}

function PageSlot({
  page,
  isCurrent,
  onOpenPage,
  onPrerenderPage,
  children,
}: PageSlotProps): React.JSX.Element {
  return (
    <PagerContext
      value={{
        openPage: targetPage => onOpenPage(page, targetPage),
        prerenderPage: onPrerenderPage,
      }}>
      <Activity mode={isCurrent ? 'visible' : 'hidden'}>
        <View
          testID={`page-${page}`}
          aria-hidden={!isCurrent}
          style={styles.page}>
          <PrerenderErrorBoundary isShown={isCurrent}>
            {children}
          </PrerenderErrorBoundary>
        </View>
      </Activity>
    </PagerContext>
  );
}

const styles = StyleSheet.create({page: {flex: 1}});
