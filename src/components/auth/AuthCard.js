import { StyleSheet, View } from 'react-native';

import { createConnectionError } from '../../api/ApiError';
import { checkConnectivity, useIsOnline } from '../../api/connectivity';
import { SPACING } from '../../constants/spacing';
import { Button, Card, ErrorBanner } from '../ui';

/** A card with a main button and an optional text button; each action holds a `Button`'s props. */
export function ActionCard({ primaryAction, secondaryAction, children }) {
  return (
    <Card style={[styles.card, secondaryAction && styles.cardWithTextButton]}>
      {children}
      <View style={styles.actions}>
        <Button {...primaryAction} />
        {secondaryAction && <Button variant="text" compact {...secondaryAction} />}
      </View>
    </Card>
  );
}

/** The card of a `useAuthForm` form: its fields, any failure, and the submit button. */
export function AuthCard({ form, submitLabel, secondaryAction, children }) {
  const isOnline = useIsOnline();

  return (
    <ActionCard
      primaryAction={{ label: submitLabel, pending: form.isSubmitting, onPress: form.submitForm }}
      secondaryAction={secondaryAction}
    >
      {children}
      {form.submitError || isOnline ? (
        <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
      ) : (
        <ErrorBanner error={createConnectionError()} onRetry={checkConnectivity} />
      )}
    </ActionCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl },
  cardWithTextButton: { paddingBottom: SPACING.sm },
  actions: { gap: SPACING.xs, marginTop: SPACING.xs },
});
