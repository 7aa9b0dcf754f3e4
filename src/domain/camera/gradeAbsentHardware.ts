import type {StepProposal} from '../inspection/createTestAnswer';
import {getIphoneLensTypes} from './iphoneLenses';
import type {CameraPhone, Lens} from './types';

function proposeMissing(phone: CameraPhone, name: string): StepProposal {
  return {
    result: 'warn',
    detail: `The ${name} that every ${phone.model} comes with was not found. It may be faulty or disconnected.`,
  };
}

/** Grades a `lens` that a non-empty device list lacks. */
export function gradeAbsentLens(lens: Lens, phone: CameraPhone): StepProposal {
  const name = `${lens} camera`;
  if (phone.platform === 'android') {
    return {
      result: 'unsupported',
      detail: `No ${name} is available to apps. If the phone has one, try it in its own Camera app.`,
    };
  }
  return lens === 'front' || getIphoneLensTypes(phone.modelId).includes(lens)
    ? proposeMissing(phone, name)
    : {result: 'unsupported', detail: `This phone has no ${name}.`};
}

/** Grades a non-empty device list in which no rear camera has a torch. */
export function gradeAbsentTorch(phone: CameraPhone): StepProposal {
  return phone.platform === 'ios'
    ? proposeMissing(phone, 'flashlight')
    : {result: 'unsupported', detail: 'This phone has no flashlight.'};
}
