import {Component} from 'react';
import type {ReactNode} from 'react';

interface PrerenderErrorBoundaryProps {
  isShown: boolean;
  children: ReactNode;
}

interface FailureState {
  failure: {error: unknown} | null;
}

/** Holds the render error of a hidden page until `isShown`, so that the visible page stays usable. */
export class PrerenderErrorBoundary extends Component<
  PrerenderErrorBoundaryProps,
  FailureState
> {
  state: FailureState = {failure: null};

  static getDerivedStateFromError(error: unknown): FailureState {
    return {failure: {error}};
  }

  render(): ReactNode {
    const {failure} = this.state;
    if (failure && this.props.isShown) {
      throw failure.error;
    }
    return failure ? null : this.props.children;
  }
}
