import { useQueryClient } from '@tanstack/react-query';
import { Component, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../store/SessionProvider';
import { Button, EmptyState, Screen } from './ui';

/** Replaces children that throw while rendering with a screen that restarts them. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onReset={() => this.setState({ hasError: false })} />;
  }
}

function ErrorFallback({ onReset }) {
  const { t } = useTranslation();
  const { isSignedIn, signOut } = useSession();
  const queryClient = useQueryClient();
  const [isReloading, setIsReloading] = useState(false);

  async function reloadApp() {
    setIsReloading(true);
    // Cached data may have caused the error, and would cause it again.
    await queryClient.refetchQueries();
    onReset();
  }

  const footer = isSignedIn && (
    <Button variant="text" label={t('common.actions.signOut')} onPress={signOut} />
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{
          label: t('common.crash.reload'),
          icon: 'refresh',
          pending: isReloading,
          onPress: reloadApp,
        }}
      />
    </Screen>
  );
}
