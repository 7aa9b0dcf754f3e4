import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useLayoutEffect, useState} from 'react';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Calls `onBack` instead of closing the screen on the Android back button, the
 * iOS back swipe and `goBack()`. `popToTop` still closes it.
 * It is a component because `usePreventRemove` renders its caller a second time.
 */
export function BackInterceptor({onBack}: {onBack: () => void}): null {
  const navigation = useNavigation();
  // `usePreventRemove` registers in an insertion effect, which runs in a pre-rendered
  // page too, and is not cleaned up when that page is discarded.
  const [isShown, setIsShown] = useState(false);
  useLayoutEffect(() => setIsShown(true), []);
  usePreventRemove(isShown, ({data: {action}}) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack();
    } else {
      navigation.dispatch(action);
    }
  });
  return null;
}
