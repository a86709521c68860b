import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SplitRow } from './SplitRow';

/** A screen's title, large or after a back button, with a trailing `action` element. */
export function ScreenHeader({ title, onBack, action }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-back" label={t('common.actions.back')} onPress={onBack} />}
      <SplitRow trailing={action} minContentWidth={58} style={styles.body}>
        {typeof title === 'string' ? (
          <AppText role="heading" variant={onBack ? 'heading' : 'title'}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  body: { flex: 1, minHeight: SIZES.touchTarget },
});
