import {StackActions, useNavigation} from '@react-navigation/native';
import {createContext} from 'react';
import type {CheckKey} from '../../domain/inspection/types';
import type {InspectionPage} from '../routes';
import {useRequiredContext} from './useRequiredContext';

interface CheckNavigation {
  openCheck(key: CheckKey): void;
  /** Renders the check ahead of an `openCheck` that is likely to follow. */
  prerenderCheck(key: CheckKey): void;
  openVerdict(): void;
  openHome(): void;
}

interface PagerControls {
  openPage(page: InspectionPage): void;
  prerenderPage(page: InspectionPage): void;
}

export const PagerContext = createContext<PagerControls | null>(null);

/** Moves between the pages of the enclosing `InspectionPager`, or closes it. */
export function useCheckNavigation(): CheckNavigation {
  const navigation = useNavigation();
  const {openPage, prerenderPage} = useRequiredContext(
    PagerContext,
    'InspectionPager',
  );
  return {
    openCheck: openPage,
    prerenderCheck: prerenderPage,
    openVerdict: () => openPage('verdict'),
    openHome: () => navigation.dispatch(StackActions.popToTop()),
  };
}
