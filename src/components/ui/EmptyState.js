import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

/** Says why there is nothing to show and what to do. `action` holds the props of a `Button`. */
export function EmptyState({ icon, tone, title, message, action }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.text}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button variant="secondary" compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxxl,
  },
  text: { alignSelf: 'stretch', gap: SPACING.xs },
});
