import type {ComponentType} from 'react';
import type {
  ChosenResult,
  UserObservation,
} from '../../../domain/inspection/createTestAnswer';
import type {ComponentKey, PhoneFamily} from '../../../domain/inspection/types';
import type {SceneProps} from './scenes/scene';

/** An answer other than Pass, Fail and Skip. */
export interface AlternativeAnswer {
  label: string;
  result: ChosenResult;
  observation: UserObservation;
  /** The families that are offered this answer; all of them by default. */
  families?: PhoneFamily[];
}

/** How to test one part of another phone with its built-in apps. */
export interface TestGuide {
  /** Worded so that yes means Pass. */
  question: string;
  /** `android` applies to each Android family without an entry of its own. */
  instructions: Record<'iphone' | 'android', string[]> &
    Partial<Record<PhoneFamily, string[]>>;
  /** Completes the sentence "Fail if …". */
  faultSigns: string;
  Scene: ComponentType<SceneProps>;
  healthyCaption: string;
  faultyCaption: string;
  alternativeAnswers?: AlternativeAnswer[];
  /** The parts of a step that has several. Fail asks which of them failed. */
  componentKeys?: ComponentKey[];
}

export function getInstructions(
  {instructions}: TestGuide,
  family: PhoneFamily,
): string[] {
  return instructions[family] ?? instructions.android;
}

export function getAlternativeAnswers(
  {alternativeAnswers = []}: TestGuide,
  family: PhoneFamily,
): AlternativeAnswer[] {
  return alternativeAnswers.filter(
    ({families}) => families?.includes(family) ?? true,
  );
}
