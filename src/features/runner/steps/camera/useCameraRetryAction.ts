import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ButtonProps} from '../../../../shared/components/Button';
import type {CameraSession} from '../../../../shared/hooks/useCameraSession';
import {useStepAttempt} from '../../stepContext';

/** Returns Retry as the step's primary action while `session` has an error. */
export function useCameraRetryAction(
  session: CameraSession,
): ButtonProps | undefined {
  const {restartStep} = useStepAttempt();
  return session.status === 'error'
    ? {label: 'Retry', icon: RotateCcw, onPress: restartStep}
    : undefined;
}
