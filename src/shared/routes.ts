import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {
  CheckKey,
  ChecklistKey,
  InspectionRecord,
} from '../domain/inspection/types';

export type InspectionPage = 'setup' | CheckKey | 'verdict';

export type RouteParams = {
  Home: undefined;
  PrepareMeeting: undefined;
  /** `initialPage` is read once, when the route opens. `isQuick` asks Setup for a Quick Check. */
  Inspection: {initialPage: InspectionPage; isQuick?: boolean};
  Checklist: undefined;
  ChecklistItem: {itemKey: ChecklistKey};
  /** `initialRecord` is null unless Home has already loaded it. */
  Report: {inspectionId: string; initialRecord: InspectionRecord | null};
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
