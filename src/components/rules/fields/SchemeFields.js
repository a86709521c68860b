import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, FormField, ListRow, OptionCard, RowGroup } from '../../ui';
import { getPresetInputs } from '../model/formValues';
import { parseHours } from '../model/hoursInput';
import { getPresetRows, isPartTimePattern } from '../model/presets';
import {
  customizePreset,
  PUBLIC_SERVANT_DAILY_HOURS,
  selectScheme,
} from '../model/schemeSelection';
import { useRuleFormatters } from '../useRuleFormatters';
import { CommonDateField } from './CommonDateField';
import { GrantTable } from './GrantTable';

const SCHEME_ICONS = {
  statutory: 'shield-checkmark',
  partTime: 'time',
  publicServant: 'library',
  custom: 'options',
};

/** The grant scheme and the common grant date. `children` show their result. */
export function SchemeFields({ form, children }) {
  const { t } = useTranslation();
  const { values, dirtyFields, changeValues } = form;

  return (
    <>
      {Object.entries(SCHEME_ICONS).map(([scheme, icon]) => (
        <Fragment key={scheme}>
          <OptionCard
            icon={icon}
            title={t(`rules.schemes.${scheme}.title`)}
            subtitle={t(`rules.schemes.${scheme}.description`)}
            selected={scheme === values.scheme}
            onPress={() => changeValues(selectScheme(values, scheme, dirtyFields.daily_hours))}
          />
          {scheme === values.scheme && <SchemeDetail form={form} />}
        </Fragment>
      ))}
      <FormField component={CommonDateField} {...form.bindField('common_grant_date')} />
      {children}
      {values.scheme !== 'custom' && <PresetTableRow form={form} />}
    </>
  );
}

function SchemeDetail({ form }) {
  const { t } = useTranslation();
  const { scheme } = form.values;
  const pattern = getPresetInputs(form.values);

  if (scheme === 'custom') return <GrantTable form={form} />;
  if (scheme === 'publicServant') return <PublicServantNotice dailyHours={pattern.daily_hours} />;
  if (scheme === 'statutory' && isPartTimePattern(pattern)) {
    return (
      <Banner
        variant="warning"
        message={t('rules.scheme.partTimeNotice')}
        detail={t('rules.scheme.partTimeReason')}
      />
    );
  }
  if (scheme !== 'partTime' || isPartTimePattern(pattern)) return null;
  return (
    <Banner message={t('rules.scheme.fullTimeNotice')} detail={t('rules.scheme.fullTimeReason')} />
  );
}

function PublicServantNotice({ dailyHours }) {
  const { t } = useTranslation();
  const { formatDuration } = useRuleFormatters();
  const hasOwnHours = dailyHours !== null && dailyHours !== parseHours(PUBLIC_SERVANT_DAILY_HOURS);
  const message = hasOwnHours
    ? t('rules.scheme.ownHoursNotice', { duration: formatDuration(dailyHours) })
    : t('rules.scheme.publicServantNotice');
  return <Banner message={message} detail={t('rules.scheme.publicServantValues')} />;
}

function PresetTableRow({ form: { values, changeValues } }) {
  const { t } = useTranslation();
  const rows = getPresetRows(values.scheme, getPresetInputs(values));
  const days = rows.map((row) => row.days).join(t('rules.listSeparator'));
  return (
    <RowGroup>
      <ListRow
        icon="create"
        title={t('rules.scheme.editTable')}
        subtitle={t('rules.scheme.tableDays', { days })}
        onPress={() => changeValues(customizePreset(values))}
      />
    </RowGroup>
  );
}
