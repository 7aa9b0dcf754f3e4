import {useEffect, useRef, useState} from 'react';
import type {InspectionRecord} from '../../domain/inspection/types';
import {prepareReportPdf} from '../../services/reports/prepareReportPdf';
import type {ExportFailure} from '../../services/reports/prepareReportPdf';
import {useServices} from '../providers/ServicesProvider';
import {useAppStorage} from '../providers/StorageProvider';
import {useSubscription} from '../providers/SubscriptionProvider';

type Failure = ExportFailure | 'shareFailed';

const FAILURE_MESSAGES: Record<Failure, string> = {
  diskFull:
    'There isn’t enough space on this phone for the PDF. Free some up, then try again.',
  timeout: 'The PDF took too long to make. Try again.',
  renderFailed: 'The PDF couldn’t be made. Try again.',
  shareFailed: 'The share sheet couldn’t be opened. Try again.',
};

/** Both actions end in the share sheet, never reject, and do nothing while busy. */
export interface ReportExport {
  /** Shares the file alone, which suits saving and printing it. */
  exportReport(record: InspectionRecord): Promise<void>;
  /** Shares the file with a text summary, for mail and messages. */
  shareReport(record: InspectionRecord): Promise<void>;
  status: 'idle' | 'exporting' | 'failed';
  /** User-facing; present while `status` is `failed`. */
  error: string | null;
}

export function useReportExport(): ReportExport {
  const services = useServices();
  const storage = useAppStorage();
  const {isPremium} = useSubscription();
  const [isExporting, setIsExporting] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const isBusyRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function prepareAndShare(
    record: InspectionRecord,
    hasMessage: boolean,
  ): Promise<Failure | null> {
    const outcome = await prepareReportPdf(storage, services, {
      record,
      isPremium,
      isCancelled: () => !isMountedRef.current,
    });
    if (outcome.status !== 'ready') {
      return outcome.status === 'cancelled' ? null : outcome.status;
    }
    const {path, subject} = outcome.pdf;
    return services.shareSheet
      .sharePdf(hasMessage ? outcome.pdf : {path, subject})
      .then(
        () => null,
        () => 'shareFailed',
      );
  }

  async function runExport(record: InspectionRecord, hasMessage: boolean) {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setIsExporting(true);
    setFailure(null);
    setFailure(await prepareAndShare(record, hasMessage));
    setIsExporting(false);
    isBusyRef.current = false;
  }

  const settledStatus = failure ? 'failed' : 'idle';
  return {
    exportReport: record => runExport(record, false),
    shareReport: record => runExport(record, true),
    status: isExporting ? 'exporting' : settledStatus,
    error: failure && FAILURE_MESSAGES[failure],
  };
}
