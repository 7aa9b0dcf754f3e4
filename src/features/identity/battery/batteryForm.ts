import {parseCapacity, parseCycleCount} from '../../../domain/identity';
import type {BatteryReading, Provenance} from '../../../domain/identity';
import type {IdentityCheckOfKind} from '../../../domain/inspection/progress';
import type {BatteryNotice} from '../../../domain/inspection/types';
import {parseBatteryPage} from '../../../domain/ocr';
import type {TextLine} from '../../../domain/ocr/types';
import {readCapacityPercent} from '../../../domain/verdict';

const NOTICE_ORDER: BatteryNotice[] = ['service', 'unknownPart'];

export interface BatteryForm extends Provenance {
  capacityText: string;
  cycleCountText: string;
  notices: BatteryNotice[];
}

export function createBatteryForm({
  value,
  details,
  source = 'user',
  sourceImagePath,
}: IdentityCheckOfKind<'battery'>): BatteryForm {
  return {
    capacityText: String(readCapacityPercent(value) ?? ''),
    cycleCountText: String(details?.cycleCount ?? ''),
    notices: details?.notices ?? [],
    source,
    sourceImagePath,
  };
}

export function hasHealthValue(reading: BatteryReading): boolean {
  return reading.capacityPercent !== null || reading.notices.length > 0;
}

export function readBatteryPage(lines: TextLine[]): BatteryReading | null {
  const page = parseBatteryPage(lines);
  const reading: BatteryReading = {
    capacityPercent: page.capacityPercent,
    cycleCount: page.cycleCount,
    notices: [
      ...(page.hasServiceNotice ? (['service'] as const) : []),
      ...(page.hasUnknownPartNotice ? (['unknownPart'] as const) : []),
    ],
  };
  return hasHealthValue(reading) || reading.cycleCount !== null
    ? reading
    : null;
}

/** Earlier values and notices are kept, because a second image may not show them. */
export function applyBatteryPage(
  form: BatteryForm,
  {capacityPercent, cycleCount, notices}: BatteryReading,
  imagePath: string | null,
): BatteryForm {
  const hasKeptCapacity = capacityPercent === null && form.capacityText !== '';
  const hasKeptValue =
    hasKeptCapacity ||
    (cycleCount === null && form.cycleCountText !== '') ||
    form.notices.some(notice => !notices.includes(notice));
  return {
    capacityText: String(capacityPercent ?? form.capacityText),
    cycleCountText: String(cycleCount ?? form.cycleCountText),
    notices: NOTICE_ORDER.filter(notice =>
      [...form.notices, ...notices].includes(notice),
    ),
    source: hasKeptValue ? form.source : 'image',
    sourceImagePath: hasKeptCapacity
      ? (form.sourceImagePath ?? imagePath)
      : imagePath,
  };
}

/** A field with an error reads as null in `reading`. */
export function parseBatteryForm(form: BatteryForm): {
  reading: BatteryReading;
  capacityError: string | null;
  cycleCountError: string | null;
} {
  const capacity = parseCapacity(form.capacityText);
  const cycleCount = parseCycleCount(form.cycleCountText);
  return {
    reading: {
      capacityPercent: capacity.status === 'valid' ? capacity.value : null,
      cycleCount: cycleCount.status === 'valid' ? cycleCount.value : null,
      notices: form.notices,
    },
    capacityError: capacity.status === 'invalid' ? capacity.message : null,
    cycleCountError:
      cycleCount.status === 'invalid' ? cycleCount.message : null,
  };
}
