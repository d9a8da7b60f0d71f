import { Component } from 'react';

import { ErrorState, Screen } from '../design-system';

/** Replaces `children` after a render error. Retry awaits `onReset` and mounts them again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRetry = async () => {
    await this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          title="Something went wrong"
          message="Your drafts and stories are still on this phone."
          onRetry={this.handleRetry}
        />
      </Screen>
    );
  }
}
