import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {
  ChecklistKey,
  IdentityKind,
  TestKey,
} from '../domain/inspection/types';

export type RouteParams = {
  Home: undefined;
  PrepareMeeting: undefined;
  Setup: {isQuick: boolean};
  Identity: {kind: IdentityKind};
  Runner: {testKey: TestKey};
  Verdict: undefined;
  Checklist: undefined;
  ChecklistItem: {itemKey: ChecklistKey};
  Report: {inspectionId: string};
  Paywall: undefined;
  Settings: undefined;
  Legal: {document: 'terms' | 'privacy' | 'licences'};
};

export type ScreenProps<Route extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Route>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
