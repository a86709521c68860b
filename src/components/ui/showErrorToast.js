import { i18n } from '../../locales/i18n';
import { playHaptic } from '../../utils/haptics';
import { showToast } from './Toast';

/** Shows the message and explanation of an `ApiError`, with Retry if `onRetry` could succeed. */
export function showErrorToast(error, onRetry) {
  const canRetry = error.isRetryable && onRetry;
  playHaptic('error');
  showToast({
    variant: 'error',
    message: error.message,
    detail: error.details?.explanation,
    action: canRetry ? { label: i18n.t('common.actions.retry'), onPress: onRetry } : undefined,
  });
}
