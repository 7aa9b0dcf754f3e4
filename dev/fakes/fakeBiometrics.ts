import type {Biometrics} from '../../src/services/device/biometrics';
import {PHONE_PROFILES} from '../scenario/phoneProfiles';
import type {ScenarioStore} from '../scenario/scenario';

export interface FakeBiometrics extends Biometrics {
  /** The number of system prompts that are showing. */
  getOpenHandleCount(): number;
}

const PROMPT_DURATION_MS = 900;

export function createFakeBiometrics(
  scenarioStore: ScenarioStore,
): FakeBiometrics {
  let openPromptCount = 0;
  return {
    async getAvailability() {
      const {phone, biometrics} = scenarioStore.getScenario();
      const isIos = PHONE_PROFILES[phone].platform === 'ios';
      if (phone === 'budgetAndroid') {
        return {status: 'noHardware'};
      }
      if (
        biometrics === 'matched' ||
        biometrics === 'mismatched' ||
        biometrics === 'cancelled' ||
        // Android reports a lockout only from the prompt.
        (biometrics === 'lockedOut' && !isIos)
      ) {
        return {status: 'available', kind: isIos ? 'faceId' : 'unspecified'};
      }
      return {status: biometrics};
    },
    async authenticate() {
      openPromptCount++;
      await new Promise<void>(resolve =>
        setTimeout(resolve, PROMPT_DURATION_MS),
      );
      openPromptCount--;
      return scenarioStore.getScenario().biometrics;
    },
    getOpenHandleCount: () => openPromptCount,
  };
}
