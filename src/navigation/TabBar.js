import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, Icon } from '../components/ui';
import { SPACING } from '../constants/spacing';
import { useStyles } from '../store/AppearanceProvider';

const TAB_ICONS = {
  Calendar: 'calendar',
  List: 'list',
  Stats: 'stats-chart',
  Settings: 'settings',
};

// Four labels must fit 320 pt. On iOS a long press shows the label enlarged instead.
const MAX_LABEL_SCALE = 1.3;

/** The navy bar under the main screens. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles(createStyles);

  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          icon={TAB_ICONS[route.name]}
          label={descriptors[route.key].options.title}
          selected={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

function TabButton({ icon, label, selected, onPress }) {
  const styles = useStyles(createStyles);
  const color = selected ? 'text' : 'textMuted';

  return (
    <AppPressable
      role="tab"
      label={label}
      aria-selected={selected}
      accessibilityLargeContentTitle={label}
      accessibilityShowsLargeContentViewer
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={selected ? icon : `${icon}-outline`} size={22} color={color} />
      <AppText
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
      <View style={[styles.indicator, selected && styles.selectedIndicator]} />
    </AppPressable>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      backgroundColor: colors.background,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm + spacing.xxs },
    indicator: { width: spacing.xs, height: spacing.xs, borderRadius: radius.pill },
    selectedIndicator: { backgroundColor: colors.text },
  });
