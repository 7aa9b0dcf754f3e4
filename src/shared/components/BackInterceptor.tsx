import {useNavigation, usePreventRemove} from '@react-navigation/native';
import React, {createContext, useEffect, useState} from 'react';
import type {Dispatch, ReactNode, SetStateAction} from 'react';
import useLatestCallback from 'use-latest-callback';
import {useRequiredContext} from '../hooks/useRequiredContext';

type BackHandler = () => void;

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

const SetBackHandlersContext = createContext<Dispatch<
  SetStateAction<BackHandler[]>
> | null>(null);

/**
 * Keeps the route open while it contains a `BackInterceptor`, also across a page change.
 * A page cannot call `usePreventRemove` itself: that registers in an insertion effect,
 * which runs in a pre-rendered page too.
 */
export function BackInterceptorScope({
  children,
}: {
  children: ReactNode;
}): React.JSX.Element {
  const navigation = useNavigation();
  const [handlers, setHandlers] = useState<BackHandler[]>([]);
  usePreventRemove(handlers.length > 0, ({data: {action}}) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      handlers.at(-1)?.();
    } else {
      navigation.dispatch(action);
    }
  });
  return (
    <SetBackHandlersContext value={setHandlers}>
      {children}
    </SetBackHandlersContext>
  );
}

/**
 * Calls `onBack` instead of closing the screen on the Android back button, the
 * iOS back swipe and `goBack()`. `popToTop` still closes it.
 */
export function BackInterceptor({onBack}: {onBack: BackHandler}): null {
  const setHandlers = useRequiredContext(
    SetBackHandlersContext,
    'BackInterceptorScope',
  );
  const handleBack = useLatestCallback(onBack);
  useEffect(() => {
    setHandlers(handlers => [...handlers, handleBack]);
    return () =>
      setHandlers(handlers =>
        handlers.filter(handler => handler !== handleBack),
      );
  }, [setHandlers, handleBack]);
  return null;
}
