import {Component} from 'react';
import type {ReactNode} from 'react';

interface PrerenderErrorBoundaryProps {
  isShown: boolean;
  children: ReactNode;
}

interface FailureState {
  failure: {error: unknown} | null;
  wasShown: boolean;
}

/**
 * Catches the render error of a hidden page, so that the visible page stays usable. The
 * page renders again once `isShown`, and only an error from then on is rethrown.
 */
export class PrerenderErrorBoundary extends Component<
  PrerenderErrorBoundaryProps,
  FailureState
> {
  state: FailureState = {failure: null, wasShown: false};

  static getDerivedStateFromError(error: unknown): Partial<FailureState> {
    return {failure: {error}};
  }

  static getDerivedStateFromProps(
    {isShown}: PrerenderErrorBoundaryProps,
    {wasShown}: FailureState,
  ): FailureState | null {
    return isShown === wasShown ? null : {failure: null, wasShown: isShown};
  }

  render(): ReactNode {
    const {failure} = this.state;
    if (failure && this.props.isShown) {
      throw failure.error;
    }
    return failure ? null : this.props.children;
  }
}
