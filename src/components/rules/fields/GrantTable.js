import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../../constants/spacing';
import { AppText, Button, Card, FormField, IconButton, TextField } from '../../ui';
import { createNextRow } from '../model/schemeSelection';

const MAX_ROW_COUNT = 60;

/** The editable rows of the custom scheme. */
export function GrantTable({ form }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'custom_grants',
  });

  return (
    <Card>
      {fields.length > 0 && (
        <View aria-hidden style={[styles.row, styles.header]}>
          <AppText variant="overline" color="textSecondary" style={styles.cell}>
            {t('rules.table.months')}
          </AppText>
          <AppText variant="overline" color="textSecondary" style={styles.cell}>
            {t('rules.table.days')}
          </AppText>
        </View>
      )}
      {fields.map((field, index) => (
        <GrantRow key={field.id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      <AppText variant="caption" color="textSecondary">
        {t(fields.length > 0 ? 'rules.table.repeatHint' : 'rules.table.emptyHint')}
      </AppText>
      <Button
        compact
        variant="secondary"
        icon="add"
        label={t('rules.table.add')}
        disabled={fields.length >= MAX_ROW_COUNT}
        onPress={() => append(createNextRow(form.values.custom_grants), { shouldFocus: false })}
      />
    </Card>
  );
}

function GrantRow({ form, index, onRemove }) {
  const { t } = useTranslation();
  const number = index + 1;
  return (
    <View style={styles.row}>
      <FormField
        component={TextField}
        {...form.bindField(`custom_grants.${index}.months_after_hire`)}
        aria-label={t('rules.table.monthsLabel', { number })}
        keyboardType="number-pad"
        selectTextOnFocus
        style={styles.cell}
      />
      <FormField
        component={TextField}
        {...form.bindField(`custom_grants.${index}.days`)}
        aria-label={t('rules.table.daysLabel', { number })}
        keyboardType="decimal-pad"
        selectTextOnFocus
        style={styles.cell}
      />
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={t('rules.table.remove', { number })}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  header: { alignItems: 'flex-end', paddingRight: SIZES.touchTarget - SPACING.sm },
  cell: { flex: 1 },
  removeButton: { marginTop: (SIZES.field - SIZES.touchTarget) / 2, marginHorizontal: -SPACING.sm },
});
