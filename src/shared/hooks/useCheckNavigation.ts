import {StackActions, useNavigation} from '@react-navigation/native';
import {createContext} from 'react';
import type {CheckKey} from '../../domain/inspection/types';
import type {InspectionPage} from '../routes';
import {useRequiredContext} from './useRequiredContext';

interface CheckNavigation {
  openCheck(key: CheckKey): void;
  openVerdict(): void;
  openHome(): void;
}

export const OpenPageContext = createContext<
  ((page: InspectionPage) => void) | null
>(null);

/** Moves between the pages of the enclosing `InspectionPager`, or closes it. */
export function useCheckNavigation(): CheckNavigation {
  const navigation = useNavigation();
  const openPage = useRequiredContext(OpenPageContext, 'InspectionPager');
  return {
    openCheck: openPage,
    openVerdict: () => openPage('verdict'),
    openHome: () => navigation.dispatch(StackActions.popToTop()),
  };
}
