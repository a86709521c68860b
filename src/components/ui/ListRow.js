import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useTheme } from '../../store/AppearanceProvider';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { SplitRow } from './SplitRow';

/**
 * A row with an icon tile, a title and a subtitle, ending in a `value` or a `trailing` element.
 * With `onPress` it is one button whose label is all of its text.
 */
export function ListRow({
  icon,
  tone,
  title,
  titleColor,
  subtitle,
  value,
  valueColor,
  valueCaption,
  trailing,
  onPress,
  chevron = Boolean(onPress) && value === undefined,
  locked = false,
  pending = false,
  disabled = false,
  ...pressableProps
}) {
  const { t } = useTranslation();
  const titleElement = (
    <AppText variant="bodyStrong" color={titleColor}>
      {title}
    </AppText>
  );
  const valueElement = value !== undefined && (
    <AppText variant="bodyStrong" color={valueColor} align="right">
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : null}
      {valueCaption ? (
        // Each line is laid out separately, so that a long caption narrows no other.
        <View style={styles.body}>
          <SplitRow trailing={valueElement} style={styles.line}>
            {titleElement}
          </SplitRow>
          <CaptionLines subtitle={subtitle} valueCaption={valueCaption} />
        </View>
      ) : (
        <SplitRow trailing={trailing ?? valueElement} style={styles.body}>
          {titleElement}
          <RowCaption text={subtitle} />
        </SplitRow>
      )}
      <RowIndicator pending={pending} locked={locked} chevron={chevron} />
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const labelParts = [title, subtitle, value?.toString(), valueCaption, locked && t('ui.locked')];
  return (
    <AppPressable
      label={labelParts.filter(Boolean).join(', ')}
      aria-busy={pending}
      disabled={disabled || pending}
      onPress={onPress}
      style={styles.row}
      {...pressableProps}
    >
      {content}
    </AppPressable>
  );
}

function RowCaption({ text, align }) {
  if (!text) return null;
  return (
    <AppText variant="caption" color="textSecondary" align={align}>
      {text}
    </AppText>
  );
}

function CaptionLines({ subtitle = '', valueCaption }) {
  const [firstLine, ...otherLines] = subtitle.split('\n');
  return (
    <>
      <SplitRow trailing={<RowCaption text={valueCaption} align="right" />} style={styles.line}>
        <RowCaption text={firstLine} />
      </SplitRow>
      <RowCaption text={otherLines.join('\n')} />
    </>
  );
}

function RowIndicator({ pending, locked, chevron }) {
  const { colors } = useTheme();
  if (pending) return <ActivityIndicator aria-hidden color={colors.accent} />;
  if (locked) return <Icon name="lock-closed" size={16} color="outline" />;
  return chevron ? <Icon name="chevron-forward" size={16} color="outline" /> : null;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    padding: SPACING.md,
  },
  body: { flex: 1 },
  line: { alignItems: 'flex-start', rowGap: 0 },
});
