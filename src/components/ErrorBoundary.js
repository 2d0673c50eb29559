import { Component } from 'react';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** Replaces a tree that threw while rendering, and mounts it again on request. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="That screen could not be shown. Your times and progress are still saved."
          actions={
            <Button label="Back to Home" onPress={() => this.setState({ hasError: false })} />
          }
        />
      </Screen>
    );
  }
}
