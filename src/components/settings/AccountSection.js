import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { useIsOnline } from '../../api/connectivity';
import { useSession } from '../../store/SessionProvider';
import { ConfirmDialog, ListRow, RowGroup, SectionHeader } from '../ui';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { ExportRow } from './ExportRow';

/** The signed-in address, export, sign-out and account deletion. */
export function AccountSection() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { data: user } = useAccount();
  const isOnline = useIsOnline();
  const [openDialogName, setOpenDialogName] = useState(null);
  const closeDialog = () => setOpenDialogName(null);

  return (
    <>
      <SectionHeader title={t('settings.sections.account')} />
      <RowGroup>
        {user && <ListRow icon="person" title={t('settings.signedIn')} subtitle={user.email} />}
        <ExportRow />
        <ListRow
          icon="log-out"
          title={t('common.actions.signOut')}
          chevron={false}
          onPress={() => setOpenDialogName('signOut')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="trash"
          tone="danger"
          title={t('settings.deleteAccount.action')}
          titleColor="danger"
          chevron={false}
          disabled={!isOnline}
          onPress={() => setOpenDialogName('deleteAccount')}
        />
      </RowGroup>
      <ConfirmDialog
        visible={openDialogName === 'signOut'}
        icon="log-out"
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('common.actions.signOut')}
        onConfirm={signOut}
        onCancel={closeDialog}
      />
      {openDialogName === 'deleteAccount' && (
        <DeleteAccountDialog
          hasSubscription={user?.premium_status === 'active'}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
