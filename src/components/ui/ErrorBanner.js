import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

/** Shows an `ApiError`, with Retry after a connection failure. Renders nothing without `error`. */
export function ErrorBanner({ error, onRetry, style }) {
  const { t } = useTranslation();
  if (!error) return null;
  const isConnectionError = error.code === 'connection_required';
  return (
    <Banner
      variant="error"
      icon={isConnectionError ? 'cloud-offline' : undefined}
      message={error.message}
      detail={error.details?.explanation}
      action={
        isConnectionError && onRetry && { label: t('common.actions.retry'), onPress: onRetry }
      }
      style={style}
    />
  );
}
