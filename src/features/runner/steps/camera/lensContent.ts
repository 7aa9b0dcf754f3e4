import type {Lens} from '../../../../domain/camera/types';

interface LensContent {
  name: string;
  title: string;
  instruction: string;
}

export const LENS_CONTENT: Record<Lens, LensContent> = {
  front: {
    name: 'Front',
    title: 'Take a selfie',
    instruction: 'Wipe the glass, then look for haze, spots or flicker.',
  },
  wide: {
    name: 'Wide',
    title: 'Photograph a detail',
    instruction:
      '**Tap to focus** on something near, then far. The picture should not shake.',
  },
  ultrawide: {
    name: 'Ultrawide',
    title: 'Photograph the room',
    instruction: 'The view should be much wider, with no dark spots.',
  },
  telephoto: {
    name: 'Telephoto',
    title: 'Aim at something far',
    instruction: 'Pick a bright, distant sign and **tap to focus** on it.',
  },
};

/** A logical camera may crop its main lens in place of the one under test. */
export const ZOOMED_LENS_INSTRUCTION =
  'In bright light, point at something distant and **cover the main lens**. The picture should stay.';
