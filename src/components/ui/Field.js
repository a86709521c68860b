import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

/** Puts a `label` above any control, and its `error` message, or else its `hint`, below. */
export function Field({ label, hint, error, style, children }) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText variant="overline" color="textSecondary">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon name="alert-circle" size={15} color="danger" />
          <AppText role="alert" variant="caption" color="danger">
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  error: { flexDirection: 'row', gap: SPACING.xs },
});
