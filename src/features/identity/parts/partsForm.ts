import type {Provenance} from '../../../domain/identity';
import type {IdentityCheckOfKind} from '../../../domain/inspection/progress';
import type {Part, PartStatus} from '../../../domain/inspection/types';
import {parsePartsPage} from '../../../domain/ocr';
import type {TextLine} from '../../../domain/ocr/types';

export interface PartsForm extends Provenance {
  parts: Part[];
}

export const PART_STATUS_LABELS: Record<PartStatus, string> = {
  genuine: 'Genuine',
  used: 'Used',
  unknown: 'Unknown part',
  unverified: 'Unverified',
};

export function createPartsForm({
  details,
  source = 'user',
  sourceImagePath,
}: IdentityCheckOfKind<'parts'>): PartsForm {
  return {parts: details?.parts ?? [], source, sourceImagePath};
}

export function readPartsPage(lines: TextLine[]): Part[] | null {
  const {isPageRecognized, parts} = parsePartsPage(lines);
  return isPageRecognized ? parts : null;
}

/** Replaces parts by name and keeps the others, because a long list takes two images. */
function mergeParts(parts: Part[], newParts: Part[]): Part[] {
  const partsByName = new Map(
    [...parts, ...newParts].map(part => [part.name, part]),
  );
  return [...partsByName.values()];
}

export function applyPartsPage(
  form: PartsForm,
  readParts: Part[],
  imagePath: string | null,
): PartsForm {
  if (readParts.length === 0 && form.parts.length > 0) {
    return form;
  }
  const parts = mergeParts(form.parts, readParts);
  const hasTypedPart =
    form.source === 'user' && parts.length > readParts.length;
  return {
    parts,
    source: hasTypedPart ? 'user' : 'image',
    sourceImagePath: imagePath,
  };
}

/** Adds when `oldPart` is null, and removes when `newPart` is null. */
export function replacePart(
  form: PartsForm,
  oldPart: Part | null,
  newPart: Part | null,
): PartsForm {
  const keptParts = form.parts.filter(
    part => part !== oldPart || part.name === newPart?.name,
  );
  return {
    ...form,
    parts: mergeParts(keptParts, newPart ? [newPart] : []),
    source: 'user',
  };
}
