import { Component, type ReactElement, type ReactNode } from 'react';
import { reportCrash } from '@/services/crash-reports';
import { CrashedScreen } from '../screens/crashed-screen';

export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashedScreen onRetry={() => this.setState({ crashed: false })} />;
  }
}

/** A navigator's `screenLayout`: a crash takes down one screen, and the rest stay in reach. */
export function guardScreen({ children }: { children: ReactNode }): ReactElement {
  return <CrashGuard>{children}</CrashGuard>;
}
