import { Component } from 'react';

import { CrashScreen } from '../screens/CrashScreen';

/**
 * Replaces the screens after a rendering error; the store, and so the clock and the alarms, keep
 * running. `children` is a function of the id of the match to reopen, which is null at first.
 */
export class ErrorBoundary extends Component {
  state = { hasError: false, initialMatchId: null };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      const resetError = (initialMatchId) => this.setState({ hasError: false, initialMatchId });
      return <CrashScreen onRecover={resetError} />;
    }
    return this.props.children(this.state.initialMatchId);
  }
}
