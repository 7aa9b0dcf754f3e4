import type {ChecklistAnswer, IdentityCheck, TestResult} from './types';

type WithoutIds<Check> = Check extends unknown
  ? Omit<Check, 'id' | 'inspectionId'>
  : never;

export type IdentityAnswer = WithoutIds<IdentityCheck>;
export type TestAnswer = Omit<WithoutIds<TestResult>, 'step'>;

/** Each answer replaces the whole previous answer to the same check. */
export type InspectionAction =
  | {type: 'answerIdentityCheck'; answer: IdentityAnswer}
  | {type: 'answerTest'; answer: TestAnswer}
  | {type: 'answerChecklistItem'; answer: ChecklistAnswer}
  | {type: 'complete'; completedAt: string};
