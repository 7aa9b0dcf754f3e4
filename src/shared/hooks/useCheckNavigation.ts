import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {isIdentityKind} from '../../domain/inspection/checks';
import type {CheckKey} from '../../domain/inspection/types';
import type {RouteParams} from '../routes';

interface CheckNavigation {
  openCheck(key: CheckKey): void;
  openVerdict(): void;
  openHome(): void;
}

/** Moves through an inspection, keeping exactly one of its screens above Home. */
export function useCheckNavigation(): CheckNavigation {
  const navigation = useNavigation();
  const currentRoute = useRoute().name;

  return useMemo(() => {
    function openRoute<Route extends keyof RouteParams>(
      route: Route,
      params: RouteParams[Route],
    ): void {
      if (currentRoute === route) {
        navigation.dispatch(CommonActions.setParams({...params}));
      } else if (currentRoute === 'Home') {
        navigation.dispatch(CommonActions.navigate(route, params));
      } else {
        navigation.dispatch(StackActions.replace(route, params));
      }
    }
    return {
      openCheck: key =>
        isIdentityKind(key)
          ? openRoute('Identity', {kind: key})
          : openRoute('Runner', {testKey: key}),
      openVerdict: () => openRoute('Verdict', undefined),
      openHome: () => navigation.dispatch(StackActions.popToTop()),
    };
  }, [navigation, currentRoute]);
}
