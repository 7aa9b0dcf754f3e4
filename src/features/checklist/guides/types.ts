import type {PhoneFamily} from '../../../domain/inspection/types';

export interface ChecklistGuide {
  /** Worded so that Yes is the passing answer. */
  question: string;
  description: string;
  settingsPath?: readonly string[];
  /** Each may contain `**bold**` spans. */
  instructions: readonly string[];
}

export interface GuideAudience {
  isBuying: boolean;
  phoneFamily: PhoneFamily;
  isGuidanceOnly: boolean;
}
