import {useNavigation, usePreventRemove} from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Calls `onBack` instead of closing the screen on the Android back button, the
 * iOS back swipe and `goBack()`. `replace` and `popToTop` still close it.
 */
export function useBackAction(
  onBack: () => void,
  isEnabled: boolean = true,
): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({data: {action}}) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack();
    } else {
      navigation.dispatch(action);
    }
  });
}
