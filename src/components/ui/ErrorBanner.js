import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

/** Shows an `ApiError`, with Retry when it is retryable. Renders nothing without `error`. */
export function ErrorBanner({ error, onRetry, style }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Banner
      variant="error"
      icon={error.code === 'connection_required' ? 'cloud-offline' : undefined}
      message={error.message}
      detail={error.details?.explanation}
      action={
        error.isRetryable && onRetry && { label: t('common.actions.retry'), onPress: onRetry }
      }
      style={style}
    />
  );
}
