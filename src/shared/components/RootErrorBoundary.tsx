import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React, {Component} from 'react';
import type {ReactNode} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ThemeProvider} from '../providers/ThemeProvider';
import {Screen} from './Screen';
import {StatusView} from './StatusView';

interface ErrorState {
  hasError: boolean;
}

/** Catches render errors from the whole app, including its providers. Retry remounts it. */
export class RootErrorBoundary extends Component<
  {children: ReactNode},
  ErrorState
> {
  state: ErrorState = {hasError: false};

  static getDerivedStateFromError(): ErrorState {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <SafeAreaProvider>
        <ThemeProvider>
          <Screen>
            <StatusView
              icon={TriangleAlert}
              tone="fail"
              title="Something went wrong"
              message="Your saved reports and your unfinished inspection are safe. A Quick Check has to be started again."
              action={{
                label: 'Retry',
                onPress: () => this.setState({hasError: false}),
              }}
            />
          </Screen>
        </ThemeProvider>
      </SafeAreaProvider>
    );
  }
}
