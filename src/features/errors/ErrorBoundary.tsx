import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../ui';

type ErrorBoundaryProps = { children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

function CrashMessage({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  return (
    <Screen title="">
      <EmptyState
        kind="error"
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('common:retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}

/** Each screen has its own boundary, so that a rendering error leaves the other tabs usable. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashMessage onRetry={() => this.setState({ hasError: false })} />;
  }
}
