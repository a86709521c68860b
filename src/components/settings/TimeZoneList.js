import { FlashList } from '@shopify/flash-list';
import { getCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../api/connectivity';
import { SPACING } from '../../constants/spacing';
import { EmptyState, Icon, ListRow, RowGroupItem } from '../ui';
import { filterTimeZoneOptions, listTimeZoneOptions } from './timeZoneSearch';

/** The time zones that match `searchText`. `pendingZone` is the one that is being saved. */
export function TimeZoneList({ timeZones, searchText, selectedZone, pendingZone, onSelect }) {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const phoneZone = getCalendars()[0].timeZone;
  const allOptions = useMemo(
    () => listTimeZoneOptions(timeZones, { phoneZone, selectedZone }, i18n),
    [timeZones, phoneZone, selectedZone, i18n],
  );
  const options = filterTimeZoneOptions(allOptions, searchText);

  function renderOption({ item: option, index }) {
    return (
      <RowGroupItem first={index === 0} last={index === options.length - 1}>
        <TimeZoneRow
          option={option}
          isPhoneZone={option.name === phoneZone}
          selected={option.name === selectedZone}
          pending={option.name === pendingZone}
          disabled={!isOnline}
          onPress={() => onSelect(option.name)}
        />
      </RowGroupItem>
    );
  }

  return (
    <FlashList
      // Each search starts at the top of its results.
      key={searchText}
      data={options}
      keyExtractor={(option) => option.name}
      renderItem={renderOption}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('settings.timeZone.empty.title')}
          message={t('settings.timeZone.empty.message')}
        />
      }
    />
  );
}

function TimeZoneRow({ option, isPhoneZone, selected, ...rowProps }) {
  const { t } = useTranslation();
  const { city, name, display_name: displayName, utc_offset: utcOffset } = option;

  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      title={isPhoneZone ? t('settings.timeZone.phoneZone', { city }) : city}
      subtitle={displayName ? `${displayName} · UTC${utcOffset}` : name}
      chevron={false}
      trailing={selected && <Icon name="checkmark-circle" size={24} color="accent" />}
      {...rowProps}
    />
  );
}
