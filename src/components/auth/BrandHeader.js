import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { AppText, Logo } from '../ui';

// Below this height the header shrinks, so that the whole form fits without scrolling.
const TALL_WINDOW_HEIGHT = 740;

/** The app's mark, name and tagline. */
export function BrandHeader() {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;

  return (
    <View style={[styles.header, isTall && styles.tallHeader]}>
      <Logo size={isTall ? 72 : 52} />
      <View>
        <AppText role="heading" variant="balance" align="center">
          {t('auth.appName')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('auth.tagline')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  tallHeader: { gap: SPACING.md, paddingTop: 2 * SPACING.xxxl, paddingBottom: SPACING.xl },
});
