import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { usePreferences } from '../../store/PreferencesProvider';
import { ListRow, RowGroup, SectionHeader } from '../ui';
import { ChoiceRow } from './ChoiceRow';
import { formatCity } from './timeZoneSearch';

/** Language and appearance, which belong to this phone, and the account's time zone. */
export function GeneralSection() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const preferences = usePreferences();
  const { data: user } = useAccount();
  const systemOption = { value: 'system', label: t('settings.system'), icon: 'phone-portrait' };

  return (
    <>
      <SectionHeader title={t('settings.sections.general')} />
      <RowGroup>
        <ChoiceRow
          icon="language"
          title={t('settings.language.title')}
          hint={t('settings.language.hint')}
          options={[
            systemOption,
            { value: 'en', label: t('settings.language.en'), icon: 'text' },
            { value: 'ja', label: t('settings.language.ja'), icon: 'language' },
          ]}
          value={preferences.language}
          onChange={(language) => preferences.updatePreferences({ language })}
        />
        <ChoiceRow
          icon="contrast"
          title={t('settings.appearance.title')}
          options={[
            systemOption,
            { value: 'light', label: t('settings.appearance.light'), icon: 'sunny' },
            { value: 'dark', label: t('settings.appearance.dark'), icon: 'moon' },
          ]}
          value={preferences.appearance}
          onChange={(appearance) => preferences.updatePreferences({ appearance })}
        />
        <ListRow
          icon="earth"
          title={t('settings.timeZone.title')}
          subtitle={user && formatCity(user.tz, i18n)}
          onPress={() => navigation.navigate('TimeZone')}
        />
      </RowGroup>
    </>
  );
}
