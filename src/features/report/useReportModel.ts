import {preventNumberBreaks} from '../../domain/format/formatText';
import type {InspectionRecord} from '../../domain/inspection/types';
import {buildReportModel} from '../../domain/report';
import type {ReportModel} from '../../domain/report';
import {useServices} from '../../shared/providers/ServicesProvider';

export function useReportModel(record: InspectionRecord): ReportModel {
  const {locale} = useServices();
  return buildReportModel(record, locale.getLanguageTag());
}

export function getReportSubtitle({date, duration}: ReportModel): string {
  return duration ? `${date} · ${preventNumberBreaks(duration)}` : date;
}
