import type {LensType} from './types';

/** The rear lenses beside the wide one. Identifiers omit the `iPhone` prefix. */
const MODEL_GROUPS: {lensTypes: LensType[]; modelNumbers: string}[] = [
  // 7 Plus, 8 Plus, X, XS and XS Max
  {
    lensTypes: ['telephoto'],
    modelNumbers: '9,2 9,4 10,2 10,5 10,3 10,6 11,2 11,4 11,6',
  },
  // 11 to 17 with their mini and Plus models, and Duo
  {
    lensTypes: ['ultrawide'],
    modelNumbers:
      '12,1 13,1 13,2 14,4 14,5 14,7 14,8 15,4 15,5 17,3 17,4 18,3 19,4',
  },
  // 11 to 18 Pro and Pro Max
  {
    lensTypes: ['ultrawide', 'telephoto'],
    modelNumbers:
      '12,3 12,5 13,3 13,4 14,2 14,3 15,2 15,3 16,1 16,2 17,1 17,2 18,1 18,2 19,2 19,3 19,7',
  },
];

/** Returns the rear lenses of the iPhone `modelId`; only the wide one if it is unlisted. */
export function getIphoneLensTypes(modelId: string): LensType[] {
  const group = MODEL_GROUPS.find(({modelNumbers}) =>
    modelNumbers.split(' ').some(number => modelId === `iPhone${number}`),
  );
  return ['wide', ...(group?.lensTypes ?? [])];
}
