import {startTransition, useEffect, useRef, useState} from 'react';
import type {InspectionStore} from '../../services/inspections/inspectionStore';
import type {SummaryPage} from '../../services/inspections/summaries';
import {useInspectionStore} from '../../shared/providers/StorageProvider';

interface SavedSummaries {
  /** Null until the first page has loaded. */
  list: SummaryPage | null;
  hasFailed: boolean;
  loadMore(): void;
  reload(): void;
}

async function appendNextPage(
  store: InspectionStore,
  searchText: string,
  list: SummaryPage,
): Promise<SummaryPage> {
  const page = await store.listSummaries({searchText, cursor: list.nextCursor});
  return {...page, summaries: [...list.summaries, ...page.summaries]};
}

async function loadAtLeast(
  store: InspectionStore,
  searchText: string,
  rowCount: number,
): Promise<SummaryPage> {
  let list = await store.listSummaries({searchText});
  while (list.nextCursor && list.summaries.length < rowCount) {
    list = await appendNextPage(store, searchText, list);
  }
  return list;
}

/** The saved inspections that match `searchText`, loaded a page at a time. */
export function useSavedSummaries(searchText: string): SavedSummaries {
  const store = useInspectionStore();
  const [list, setList] = useState<SummaryPage | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [reloadCount, setReloadCount] = useState(0);
  // A reload fetches as many rows as were shown, which keeps the scroll position.
  const shownRef = useRef({searchText, rowCount: 0});

  // The list changes while Home is covered, so it yields to the screen above.
  useEffect(
    () =>
      store.subscribe(() =>
        startTransition(() => setReloadCount(count => count + 1)),
      ),
    [store],
  );

  useEffect(() => {
    let isCurrent = true;
    const shown = shownRef.current;
    loadAtLeast(
      store,
      searchText,
      shown.searchText === searchText ? shown.rowCount : 0,
    ).then(
      loadedList => {
        if (isCurrent) {
          shownRef.current = {
            searchText,
            rowCount: loadedList.summaries.length,
          };
          setList(loadedList);
          setHasFailed(false);
        }
      },
      () => isCurrent && setHasFailed(true),
    );
    return () => {
      isCurrent = false;
    };
  }, [store, searchText, reloadCount]);

  function loadMore(): void {
    if (!list?.nextCursor || shownRef.current.searchText !== searchText) {
      return;
    }
    appendNextPage(store, searchText, list).then(
      longerList => {
        shownRef.current.rowCount = longerList.summaries.length;
        setList(currentList =>
          currentList === list ? longerList : currentList,
        );
      },
      () => setHasFailed(true),
    );
  }

  return {
    list,
    hasFailed,
    loadMore,
    reload: () => setReloadCount(count => count + 1),
  };
}
