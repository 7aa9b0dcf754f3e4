import {formatDate, formatTime} from '../format/formatDate';
import {formatImei} from '../imei';
import {getIdentityCheck} from '../inspection/progress';
import type {InspectionRecord, PhoneFamily} from '../inspection/types';
import type {ReportContext} from './reportContext';
import type {ReportDetail} from './types';

const FAMILY_NAMES: Record<PhoneFamily, string> = {
  iphone: 'iPhone',
  samsung: 'Samsung Galaxy',
  pixel: 'Google Pixel',
  otherAndroid: 'Android phone',
};

export function buildDetails(
  {record, askingPrice, isBuying}: ReportContext,
  locale: string,
): ReportDetail[] {
  const {device, phoneFamily, target, completedAt, createdAt} =
    record.inspection;
  const timestamp = completedAt ?? createdAt;
  const [imei = 'Not recorded', secondImei] =
    getSettingsImeis(record).map(formatImei);
  const entries: [label: string, value: string | null | undefined][] = [
    ['Phone', device?.model ?? FAMILY_NAMES[phoneFamily]],
    ['System', device?.os],
    ['Storage', device?.storageGb ? formatStorage(device.storageGb) : null],
    ['IMEI', imei],
    ['Second IMEI', secondImei],
    ['Asking price', askingPrice],
    [
      'Date',
      `${formatDate(timestamp, locale)}, ${formatTime(timestamp, locale)}`,
    ],
    ['Checked by', isBuying ? 'A buyer' : 'The owner'],
    [
      'Method',
      target === 'thisPhone'
        ? 'App run on this phone'
        : 'Guided from another phone',
    ],
  ];
  return entries.flatMap(([label, value]) => (value ? [{label, value}] : []));
}

/** Returns the IMEIs that the inspected phone shows in Settings. */
export function getSettingsImeis(record: InspectionRecord): string[] {
  const {value, details} = getIdentityCheck(record, 'imei');
  const imeis = new Set([value, ...(details?.settingsImeis ?? [])]);
  return [...imeis].filter(Boolean);
}

export function formatStorage(storageGb: number): string {
  return storageGb >= 1000
    ? `${Math.round(storageGb / 1024)} TB`
    : `${storageGb} GB`;
}
