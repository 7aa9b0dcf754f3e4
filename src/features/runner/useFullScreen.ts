import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import {useLayoutEffect} from 'react';

function createOptions(isFullScreen: boolean): NativeStackNavigationOptions {
  return {
    statusBarHidden: isFullScreen,
    navigationBarHidden: isFullScreen,
    autoHideHomeIndicator: isFullScreen,
    gestureEnabled: !isFullScreen,
  };
}

/** Hides the system bars and disables the iOS back swipe while the caller is mounted. */
export function useFullScreen(): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions(createOptions(true));
    return () => navigation.setOptions(createOptions(false));
  }, [navigation]);
}
