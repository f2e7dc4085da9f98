import {Component, type ReactNode} from 'react';
import type {CrashReporter} from '@/shared/services/CrashReporter';
import {CrashScreen} from './CrashScreen';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = {hasCrashed: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasCrashed: true};
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.recordError(error);
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({hasCrashed: false})} />
    ) : (
      this.props.children
    );
  }
}
