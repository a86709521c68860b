import { useNavigation } from '@react-navigation/native';

import { GradientCard, ListRow } from '../ui';
import { usePremiumSummary } from './usePremiumSummary';

/** The card at the top of Settings, which opens Premium. */
export function PremiumCard({ user }) {
  const navigation = useNavigation();
  const { title, subtitle } = usePremiumSummary(user);

  return (
    <GradientCard padded={false}>
      <ListRow
        icon="star"
        tone="warning"
        title={title}
        subtitle={subtitle}
        onPress={() => navigation.navigate('Premium')}
      />
    </GradientCard>
  );
}
