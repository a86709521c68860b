import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { Button } from './Button';

/** Cancel and Save side by side. They stack when their labels do not fit on one line. */
export function FormActions({
  submitLabel,
  cancelLabel,
  destructive = false,
  pending = false,
  disabled = false,
  onSubmit,
  onCancel,
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.actions.cancel')}
        disabled={pending}
        onPress={onCancel}
        style={styles.cancel}
      />
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={submitLabel ?? t('common.actions.save')}
        pending={pending}
        disabled={disabled}
        onPress={onSubmit}
        style={styles.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
  cancel: { flexGrow: 1 },
  submit: { flexGrow: 6 },
});
