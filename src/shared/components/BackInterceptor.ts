import {useNavigation, usePreventRemove} from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Calls `onBack` instead of closing the screen on the Android back button, the
 * iOS back swipe and `goBack()`. `replace` and `popToTop` still close it.
 * It is a component because `usePreventRemove` renders its caller a second time.
 */
export function BackInterceptor({onBack}: {onBack: () => void}): null {
  const navigation = useNavigation();
  usePreventRemove(true, ({data: {action}}) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack();
    } else {
      navigation.dispatch(action);
    }
  });
  return null;
}
