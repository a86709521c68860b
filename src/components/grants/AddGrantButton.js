import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { Button } from '../ui';

/** Opens an empty grant editor. It is disabled offline. */
export function AddGrantButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <Button
      compact
      variant="secondary"
      icon="add"
      label={t('grants.add')}
      disabled={!isOnline}
      onPress={() => navigation.navigate('GrantEditor')}
    />
  );
}
