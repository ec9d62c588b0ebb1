import {Component, type PropsWithChildren, type ReactNode} from 'react';
import CrashScreen from './CrashScreen';

interface State {
  hasError: boolean;
}

/** Replaces children that threw while rendering, and mounts them afresh on a restart. */
class ErrorBoundary extends Component<PropsWithChildren, State> {
  state = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
