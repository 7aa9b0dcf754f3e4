import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import type {InspectionRecord} from '../../domain/inspection/types';
import type {InspectionSummary} from '../../services/inspections/summaries';
import {useInspectionStore} from '../../shared/providers/StorageProvider';

interface ReportOpener {
  /** Starts to load the record while the finger is down. */
  prefetchReport(): void;
  openReport(): void;
}

interface Prefetch {
  summary: InspectionSummary;
  record: InspectionRecord | null;
}

export function useOpenReport(summary: InspectionSummary): ReportOpener {
  const navigation = useNavigation();
  const store = useInspectionStore();
  const prefetchRef = useRef<Prefetch | null>(null);

  function prefetchReport(): void {
    store.loadRecord(summary.id).then(
      record => {
        prefetchRef.current = {summary, record};
      },
      // The Report screen repeats the load, and shows its failure.
      () => undefined,
    );
  }

  function openReport(): void {
    // `summary` is a new object after any change to a report, and in a recycled row.
    const prefetch = prefetchRef.current;
    navigation.navigate('Report', {
      inspectionId: summary.id,
      initialRecord: prefetch?.summary === summary ? prefetch.record : null,
    });
  }

  return {prefetchReport, openReport};
}
