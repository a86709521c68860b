import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

/**
 * Asks before a route is left while `isDirty`. Render `discardDialog`, and call `disableGuard()`
 * before navigating away after a successful save or delete.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function disableGuard() {
    isDisabledRef.current = true;
  }

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const discardDialog = (
    <DiscardDialog
      visible={blockedAction !== null}
      onDiscard={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, disableGuard };
}

function DiscardDialog({ visible, onDiscard, onCancel }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible={visible}
      destructive
      icon="create"
      title={t('ui.discard.title')}
      message={t('ui.discard.message')}
      confirmLabel={t('ui.discard.confirm')}
      cancelLabel={t('ui.discard.cancel')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
