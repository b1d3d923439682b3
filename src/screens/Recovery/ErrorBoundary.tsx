import { t } from '@lingui/core/macro';
import { Component, type PropsWithChildren } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { APP_NAME } from '../../text/labels';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError(error: Error): void;
}

/** Replaces a subtree that threw while rendering. Leaving the fallback remounts that subtree. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen title={APP_NAME}>
        <EmptyState
          title={t`Something went wrong`}
          message={t`This screen couldn’t be shown. Everything you saved is safe.`}
        >
          <Button label={t`Back to my babies`} onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
