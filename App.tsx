import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import React from 'react';
import {configureReanimatedLogger} from 'react-native-reanimated';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {isIdentityKind} from './src/domain/inspection/checks';
import {ChecklistItemScreen} from './src/features/checklist/ChecklistItemScreen';
import {ChecklistScreen} from './src/features/checklist/ChecklistScreen';
import {PrepareMeetingScreen} from './src/features/checklist/PrepareMeetingScreen';
import {HomeScreen} from './src/features/home/HomeScreen';
import {IdentityScreen} from './src/features/identity/IdentityScreen';
import {PaywallScreen} from './src/features/paywall/PaywallScreen';
import {ReportScreen} from './src/features/report/ReportScreen';
import {VerdictScreen} from './src/features/report/VerdictScreen';
import {RunnerScreen} from './src/features/runner/RunnerScreen';
import {LegalScreen} from './src/features/settings/LegalScreen';
import {SettingsScreen} from './src/features/settings/SettingsScreen';
import {SetupScreen} from './src/features/setup/SetupScreen';
import type {DeviceServices} from './src/services/deviceServices';
import {InspectionPager} from './src/shared/components/InspectionPager';
import {RootErrorBoundary} from './src/shared/components/RootErrorBoundary';
import {KeepAwakeDuringRun} from './src/shared/components/KeepAwakeDuringRun';
import {
  ActiveInspectionProvider,
  ActiveInspectionScope,
} from './src/shared/providers/ActiveInspectionProvider';
import {ServicesProvider} from './src/shared/providers/ServicesProvider';
import {StorageProvider} from './src/shared/providers/StorageProvider';
import {StoredThemeProvider} from './src/shared/providers/StoredThemeProvider';
import {SubscriptionProvider} from './src/shared/providers/SubscriptionProvider';
import {ThemeProvider} from './src/shared/providers/ThemeProvider';
import type {
  InspectionPage,
  RouteParams,
  ScreenProps,
} from './src/shared/routes';
import {useNavigationTheme} from './src/shared/theme/useNavigationTheme';

// Strict mode warns whenever a pre-rendered page updates, because Reanimated itself
// reads shared values in each render that precedes `componentDidMount`.
configureReanimatedLogger({strict: false});

const Stack = createNativeStackNavigator<RouteParams>();

export function App({services}: {services: DeviceServices}): React.JSX.Element {
  return (
    <RootErrorBoundary>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <ThemeProvider>
            <StorageProvider>
              <StoredThemeProvider>
                <SubscriptionProvider>
                  <ActiveInspectionProvider>
                    <KeepAwakeDuringRun />
                    <Navigator />
                  </ActiveInspectionProvider>
                </SubscriptionProvider>
              </StoredThemeProvider>
            </StorageProvider>
          </ThemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </RootErrorBoundary>
  );
}

function InspectionScreen({
  route,
}: ScreenProps<'Inspection'>): React.JSX.Element {
  const {initialPage, isQuick = false} = route.params;

  function renderPage(page: InspectionPage): React.JSX.Element {
    if (page === 'setup') {
      return <SetupScreen isQuickRequested={isQuick} />;
    }
    if (page === 'verdict') {
      return <VerdictScreen />;
    }
    return isIdentityKind(page) ? (
      <IdentityScreen kind={page} />
    ) : (
      <RunnerScreen testKey={page} />
    );
  }

  return <InspectionPager initialPage={initialPage} renderPage={renderPage} />;
}

function renderScreenLayout({
  children,
}: {
  children: React.ReactNode;
}): React.JSX.Element {
  return <ActiveInspectionScope>{children}</ActiveInspectionScope>;
}

function Navigator(): React.JSX.Element {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          statusBarStyle: theme.dark ? 'light' : 'dark',
        }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Inspection" component={InspectionScreen} />
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="ChecklistItem" component={ChecklistItemScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="PrepareMeeting" component={PrepareMeetingScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{animation: 'slide_from_bottom'}}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
