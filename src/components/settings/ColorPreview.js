import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../store/AppearanceProvider';
import { useFormatters } from '../../utils/useFormatters';
import { AppText } from '../ui';

const WEEKDAY_KINDS = ['sunday', 'workday', 'workday', 'workday', 'workday', 'workday', 'saturday'];
const SAMPLE_WEEKS = [
  ['sunday', 'holiday', 'workday', 'workday', 'leave', 'leave', 'saturday'],
  ['sunday', 'leave', 'workday', 'workday', 'workday', 'workday', 'saturday'],
];

function getCellColors(kind, { colors, tones }) {
  return {
    workday: { color: colors.text },
    saturday: { color: tones.saturday.text },
    sunday: { color: tones.sunday.text },
    holiday: { color: tones.sunday.text, backgroundColor: tones.sunday.tint },
    leave: { color: tones.leave.onFill, backgroundColor: tones.leave.fill },
  }[kind];
}

/** Two sample weeks in the theme's calendar colours. Like a picture, its text does not scale. */
export function ColorPreview() {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const styles = useStyles(createStyles);

  return (
    <View accessible role="img" aria-label={t('settings.colors.preview')} style={styles.preview}>
      <View style={styles.week}>
        {WEEKDAY_KINDS.map((kind, weekday) => (
          <PreviewText
            key={weekday}
            variant="small"
            color={kind === 'workday' ? 'textSecondary' : kind}
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'short')}
          </PreviewText>
        ))}
      </View>
      {SAMPLE_WEEKS.map((kinds, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {kinds.map((kind, weekday) => (
            <PreviewCell key={weekday} kind={kind} day={weekIndex * kinds.length + weekday + 1} />
          ))}
        </View>
      ))}
    </View>
  );
}

function PreviewCell({ kind, day }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { color, backgroundColor } = getCellColors(kind, useTheme());

  return (
    <View testID={`preview-${kind}`} style={[styles.cell, { backgroundColor }]}>
      <PreviewText variant="bodyStrong" color={color}>
        {day}
      </PreviewText>
      {backgroundColor ? (
        <PreviewText variant="micro" color={color}>
          {t(`settings.colors.captions.${kind}`)}
        </PreviewText>
      ) : null}
    </View>
  );
}

function PreviewText(textProps) {
  return <AppText align="center" allowFontScaling={false} numberOfLines={1} {...textProps} />;
}

const createStyles = ({ colors, radius, sizes, spacing }) =>
  StyleSheet.create({
    preview: {
      gap: spacing.xs,
      padding: spacing.sm,
      paddingTop: spacing.md,
      backgroundColor: colors.background,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
    },
    week: { flexDirection: 'row', gap: spacing.xxs },
    weekday: { flex: 1 },
    cell: { flex: 1, height: sizes.touchTarget, paddingTop: spacing.xs, borderRadius: radius.chip },
  });
