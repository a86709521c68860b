import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useToday } from '../../store/TodayProvider';
import { countDaysBetween } from '../../utils/dates';
import { AppText, Badge, GradientCard, IconTile } from '../ui';
import { usePremiumSummary } from './usePremiumSummary';

/** The state of the user's trial or subscription, with its last day. */
export function PremiumHeader({ user }) {
  const { t } = useTranslation();
  const { title, subtitle } = usePremiumSummary(user);
  const trialDayCount = Math.max(0, countDaysBetween(useToday(), user.trial_ends_at) + 1);
  const badgeProps = {
    trial: { icon: 'time', label: t('premium.badge.trial', { count: trialDayCount }) },
    active: { icon: 'heart', label: t('premium.badge.active') },
    ended: { icon: 'shield-checkmark', label: t('premium.badge.ended') },
  }[user.premium_status];

  return (
    <GradientCard style={styles.card}>
      <IconTile icon="star" tone="warning" size={56} />
      <View style={styles.summary}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {subtitle}
        </AppText>
      </View>
      <Badge {...badgeProps} />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xl },
  summary: { gap: SPACING.xxs },
});
