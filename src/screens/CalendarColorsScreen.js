import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../api/connectivity';
import { DEFAULT_COLOR_SETTINGS, useEffectiveSettings } from '../api/settings';
import { COLOR_FIELDS } from '../components/settings/colorFields';
import { ColorPreview } from '../components/settings/ColorPreview';
import { useSaveSettings } from '../components/settings/useSaveSettings';
import { Button, OfflineBanner, SegmentedControl, Sheet, SwatchPicker } from '../components/ui';
import { CALENDAR_PALETTE } from '../constants/colors';

/** The sheet for the colours of Saturdays, Sundays and holidays, and leave. Each choice saves at once. */
export function CalendarColorsScreen({ navigation }) {
  const { t } = useTranslation();
  const settings = useEffectiveSettings();
  const saveSettings = useSaveSettings();
  const isOnline = useIsOnline();
  const [selectedField, setSelectedField] = useState(COLOR_FIELDS.saturday);

  const fieldOptions = Object.entries(COLOR_FIELDS).map(([tone, field]) => ({
    value: field,
    label: t(`settings.colors.targets.${tone}`),
  }));
  const colorOptions = Object.entries(CALENDAR_PALETTE).map(([name, color]) => ({
    value: color,
    color,
    label: t(`settings.colors.names.${name}`),
  }));
  const hasDefaultColors = Object.entries(DEFAULT_COLOR_SETTINGS).every(
    ([field, color]) => settings[field].toUpperCase() === color,
  );

  return (
    <Sheet
      title={t('settings.colors.title')}
      onClose={navigation.goBack}
      action={
        <Button
          compact
          variant="secondary"
          icon="refresh"
          label={t('settings.colors.reset')}
          disabled={hasDefaultColors || !isOnline}
          onPress={() => saveSettings(DEFAULT_COLOR_SETTINGS)}
        />
      }
      footer={<Button label={t('common.actions.done')} onPress={navigation.goBack} />}
    >
      <OfflineBanner />
      <ColorPreview />
      <SegmentedControl
        label={t('settings.colors.target')}
        options={fieldOptions}
        value={selectedField}
        onChange={setSelectedField}
      />
      <SwatchPicker
        label={t('settings.colors.palette')}
        options={colorOptions}
        value={settings[selectedField].toUpperCase()}
        disabled={!isOnline}
        onChange={(color) => saveSettings({ [selectedField]: color })}
      />
    </Sheet>
  );
}
