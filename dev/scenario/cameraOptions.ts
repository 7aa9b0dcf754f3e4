import type {ScenarioOptions} from './options';

export const cameraOptions = {
  camera: {label: 'Camera', values: ['healthy']},
} as const satisfies ScenarioOptions;
