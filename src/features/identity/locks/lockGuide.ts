import type {
  InspectionMode,
  PhoneFamily,
} from '../../../domain/inspection/types';
import type {ExampleScreen} from '../illustrations/exampleScreen';

export interface LockGuide {
  /** Worded so that Yes means `pass`. */
  question: string;
  settingsPath: readonly string[];
  passExample: ExampleScreen;
  failExample: ExampleScreen;
  /** Each may contain `**bold**` spans. */
  instructions: readonly string[];
  note?: string;
  /** What a No means for a buyer. */
  consequence: string;
}

export type LockGuideBuilder = (
  family: PhoneFamily,
  mode: InspectionMode,
) => LockGuide;

export const SECURITY_DELAY_NOTE =
  'Away from home, Stolen Device Protection can delay this by one hour. Wait it out or meet again. Never pay on a promise.';
