import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '../ui';

/** An `ErrorBanner` that offers the latest version of a record that another phone has changed. */
export function SaveErrorBanner({ error, onRetry, onLoadLatest }) {
  const { t } = useTranslation();
  if (error.code !== 'stale_record') return <ErrorBanner error={error} onRetry={onRetry} />;
  return (
    <Banner
      variant="error"
      message={error.message}
      action={{ label: t('rules.editor.loadLatest'), onPress: onLoadLatest }}
    />
  );
}
