import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useIsPremiumLocked } from '../../api/account';
import { useIsOnline } from '../../api/connectivity';
import { useEffectiveSettings, useUpdateSettings } from '../../api/settings';
import { showErrorToast } from '../ui';
import { MONTH_VIEW } from './pages';

/**
 * The calendar's view and the function that selects one. Online the choice is saved as the
 * `columns` setting; offline it lasts until that setting changes.
 */
export function useColumns() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isPremiumLocked = useIsPremiumLocked();
  const { mutate: updateSettings } = useUpdateSettings();
  const { columns: savedColumns } = useEffectiveSettings();
  const [columns, setColumns] = useState(savedColumns);
  const [previousSavedColumns, setPreviousSavedColumns] = useState(savedColumns);

  if (savedColumns !== previousSavedColumns) {
    setPreviousSavedColumns(savedColumns);
    setColumns(savedColumns);
  }

  function selectColumns(selectedColumns) {
    if (selectedColumns === columns) return;
    if (isPremiumLocked && selectedColumns !== MONTH_VIEW) {
      navigation.navigate('Premium');
      return;
    }
    setColumns(selectedColumns);
    if (isOnline) {
      updateSettings({ columns: selectedColumns }, { onError: (error) => showErrorToast(error) });
    }
  }

  return { columns, selectColumns };
}
