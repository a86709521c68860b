import { useTranslation } from 'react-i18next';

import { Button, Screen } from '../components/ui';
import { useSession } from '../store/SessionProvider';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();

  return (
    <Screen title={t('common.tabs.settings')}>
      <Button label={t('common.actions.signOut')} onPress={signOut} />
    </Screen>
  );
}
