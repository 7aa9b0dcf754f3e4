import {useIsFocused} from '@react-navigation/native';
import {useIsForeground} from './useIsForeground';

/** True while the screen may hold hardware: focused and in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
