import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useTimeZones, useUpdateAccount } from '../api/account';
import { TimeZoneList } from '../components/settings/TimeZoneList';
import { QueryState, Screen, showErrorToast, SkeletonRows, TextField } from '../components/ui';

/** Chooses the account's time zone, which decides today's date and when reminders arrive. */
export function TimeZoneScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const queries = [useAccount(), useTimeZones(i18n.language)];
  const { mutateAsync: updateAccount, isPending, variables: changes } = useUpdateAccount();
  const [searchText, setSearchText] = useState('');

  async function saveTimeZone(tz) {
    try {
      await updateAccount({ tz });
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showErrorToast(error, () => saveTimeZone(tz));
    }
  }

  return (
    <Screen title={t('settings.timeZone.title')} onBack={navigation.goBack} scrollable={false}>
      <TextField
        aria-label={t('settings.timeZone.search')}
        icon="search"
        placeholder={t('settings.timeZone.search')}
        hint={t('settings.timeZone.hint')}
        value={searchText}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        onChange={setSearchText}
      />
      <QueryState queries={queries} skeleton={<SkeletonRows count={6} />}>
        {(user, timeZones) => (
          <TimeZoneList
            timeZones={timeZones}
            searchText={searchText}
            selectedZone={user.tz}
            pendingZone={isPending ? changes.tz : undefined}
            onSelect={saveTimeZone}
          />
        )}
      </QueryState>
    </Screen>
  );
}
