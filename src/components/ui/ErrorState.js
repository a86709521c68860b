import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

/** Replaces content that failed to load with the `ApiError` and a Retry button. */
export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const content =
    error.code === 'connection_required'
      ? {
          icon: 'cloud-offline',
          tone: 'warning',
          title: t('common.errors.connectionRequired'),
          message: t('ui.connectionHint'),
        }
      : { icon: 'alert-circle', tone: 'danger', title: t('ui.loadFailed'), message: error.message };
  useAnnouncement(content.title);
  return (
    <EmptyState
      {...content}
      action={{ label: t('common.actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
