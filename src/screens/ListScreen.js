import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EVENT_FILTERS } from '../components/events/eventFilters';
import { EventList } from '../components/events/EventList';
import { AddGrantButton } from '../components/grants/AddGrantButton';
import { ChipGroup, EmptyState, Screen } from '../components/ui';

/** Every grant, expiry, carryover, entry and rule change, each with the balance after it. */
export function ListScreen({ navigation }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const filterOptions = Object.keys(EVENT_FILTERS).map((value) => ({
    value,
    label: t(`events.filters.${value}`),
  }));

  const emptyState = ['all', 'entries'].includes(filter) ? (
    <EmptyState
      icon="calendar"
      title={t('events.empty.all')}
      action={{ label: t('events.openCalendar'), onPress: () => navigation.navigate('Calendar') }}
    />
  ) : (
    <EmptyState
      icon="funnel"
      title={t(`events.empty.${filter}`)}
      action={{ label: t('events.showAll'), onPress: () => setFilter('all') }}
    />
  );

  return (
    <Screen title={t('common.tabs.list')} action={<AddGrantButton />} scrollable={false}>
      <ChipGroup
        scrollable
        label={t('events.filterLabel')}
        options={filterOptions}
        value={filter}
        onChange={setFilter}
      />
      <EventList key={filter} types={EVENT_FILTERS[filter]} emptyState={emptyState} />
    </Screen>
  );
}
