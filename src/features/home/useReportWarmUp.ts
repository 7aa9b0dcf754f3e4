import {useEffect} from 'react';
import {createInspectionRecord} from '../../domain/inspection/createInspectionRecord';
import {buildReportModel} from '../../domain/report';
import type {Locale} from '../../services/device/locale';
import {useServices} from '../../shared/providers/ServicesProvider';

/** Lets Home's entrance finish first. */
const WARM_UP_DELAY_MS = 350;

function buildBlankReport(locale: Locale): void {
  const record = createInspectionRecord(
    {
      title: '',
      askingPrice: 1,
      currencyCode: locale.getCurrencyCode(),
      mode: 'buying',
      target: 'anotherPhone',
      phoneFamily: 'iphone',
      isQuick: true,
    },
    'warm-up',
    new Date().toISOString(),
  );
  buildReportModel(record, locale.getLanguageTag());
}

/**
 * Builds and discards one report while the user reads Home. The first one loads the
 * report's modules and `Intl`'s locale data, which would delay Setup and the Verdict.
 */
export function useReportWarmUp(): void {
  const {locale} = useServices();
  useEffect(() => {
    const timer = setTimeout(() => buildBlankReport(locale), WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [locale]);
}
