import { StyleSheet } from 'react-native';

import { useStyles } from '../../store/AppearanceProvider';
import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** One choice of a radio group, drawn as a card. */
export function OptionCard({ icon, tone, title, subtitle, selected, disabled, onPress }) {
  const styles = useStyles(createStyles);
  const indicator = selected ? (
    <Icon name="checkmark-circle" size={24} color="accent" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="outline" />
  );
  return (
    <Card
      role="radio"
      label={[title, subtitle].filter(Boolean).join(', ')}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      padded={false}
      style={[styles.card, selected && styles.selected]}
    >
      <ListRow icon={icon} tone={tone} title={title} subtitle={subtitle} trailing={indicator} />
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    // Border plus padding is constant, so selecting a card does not move its content.
    card: { borderWidth: 1, padding: 1 },
    selected: { borderWidth: 2, padding: 0, borderColor: colors.accent },
  });
