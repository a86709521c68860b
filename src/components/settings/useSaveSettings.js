import { useUpdateSettings } from '../../api/settings';
import { showErrorToast } from '../ui';

/**
 * Returns `saveSettings(changes)`, which reports a failure in a toast. A control that reads
 * `useEffectiveSettings` shows the change at once and reverts if it fails.
 */
export function useSaveSettings() {
  const { mutateAsync: updateSettings } = useUpdateSettings();

  return function saveSettings(changes) {
    // The promise is not returned, because a control ignores presses until it settles.
    updateSettings(changes).catch((error) => showErrorToast(error, () => saveSettings(changes)));
  };
}
