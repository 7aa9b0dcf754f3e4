import {useEffect} from 'react';
import {BLANK_RECORD} from '../../domain/inspection/blankRecord';
import {buildReportModel} from '../../domain/report';
import {useServices} from '../../shared/providers/ServicesProvider';

/** Lets Home's entrance finish first. */
const WARM_UP_DELAY_MS = 350;

/**
 * Builds and discards one report while the user reads Home. The first one loads the
 * report's modules and `Intl`'s locale data, which would delay Setup and the Verdict.
 */
export function useReportWarmUp(): void {
  const {locale} = useServices();
  useEffect(() => {
    const timer = setTimeout(
      () => buildReportModel(BLANK_RECORD, locale.getLanguageTag()),
      WARM_UP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [locale]);
}
