import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsPremiumLocked } from '../../api/account';
import { useIsOnline } from '../../api/connectivity';
import { DEFAULT_VIEW_SETTINGS, useEffectiveSettings } from '../../api/settings';
import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';
import { useTheme } from '../../store/AppearanceProvider';
import { ListRow, RowGroup, SectionHeader, SegmentedControl } from '../ui';
import { COLOR_FIELDS } from './colorFields';
import { GoogleCalendarRow } from './GoogleCalendarRow';
import { useSaveSettings } from './useSaveSettings';

const COLUMN_COUNTS = [1, 2, 3];

/** The Premium settings: columns, colours and Google Calendar. A locked one opens Premium. */
export function CalendarSection() {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('settings.sections.calendar')} />
      <RowGroup>
        <ColumnsRow />
        <ColorsRow />
        <GoogleCalendarRow />
      </RowGroup>
    </>
  );
}

function ColumnsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { columns } = useEffectiveSettings();
  const saveSettings = useSaveSettings();
  const isPremiumLocked = useIsPremiumLocked();
  const isOnline = useIsOnline();
  const options = COLUMN_COUNTS.map((count) => ({
    value: count,
    label: String(count),
    locked: isPremiumLocked && count !== DEFAULT_VIEW_SETTINGS.columns,
  }));

  function selectColumns(count) {
    // While Premium is locked, saving the displayed default would overwrite the stored choice.
    if (count === columns) return;
    if (isPremiumLocked) navigation.navigate('Premium');
    else saveSettings({ columns: count });
  }

  return (
    <ListRow
      icon="apps"
      title={t('settings.columns.title')}
      subtitle={t(`settings.columns.views.${columns}`)}
      trailing={
        <SegmentedControl
          compact
          label={t('settings.columns.title')}
          options={options}
          value={columns}
          disabled={!isOnline}
          onChange={selectColumns}
        />
      }
    />
  );
}

function ColorsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tones } = useTheme();
  const isPremiumLocked = useIsPremiumLocked();

  return (
    <ListRow
      icon="color-palette"
      title={t('settings.colors.title')}
      locked={isPremiumLocked}
      trailing={
        <View style={styles.swatches}>
          {Object.keys(COLOR_FIELDS).map((tone) => (
            <View
              key={tone}
              testID={`swatch-${tone}`}
              style={[styles.swatch, { backgroundColor: tones[tone].fill }]}
            />
          ))}
        </View>
      }
      onPress={() => navigation.navigate(isPremiumLocked ? 'Premium' : 'CalendarColors')}
    />
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', gap: SPACING.xs },
  swatch: { width: 18, height: 18, borderRadius: RADIUS.pill },
});
