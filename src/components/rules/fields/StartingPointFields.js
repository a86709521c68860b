import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { useFormatters } from '../../../utils/useFormatters';
import { ErrorBanner, FormField, OptionCard, TextField } from '../../ui';
import { FieldCard } from './FieldCard';
import { QuestionField } from './QuestionField';
import { RuleDateField } from './RuleDateField';

const STARTING_POINT_ICONS = { hireDate: 'calculator', balance: 'receipt' };
const MIN_AMOUNT_FIELD_WIDTH = 120;

/** Where an employment's count starts: at the hire date, or at a balance on a date. */
export function StartingPointFields({ form }) {
  const { t } = useTranslation();
  const { values, isAwaitingSchedule, scheduleQuery } = form;

  return (
    <>
      {Object.entries(STARTING_POINT_ICONS).map(([startingPoint, icon]) => (
        <OptionCard
          key={startingPoint}
          icon={icon}
          title={t(`rules.startingPoint.${startingPoint}`)}
          subtitle={t(`rules.startingPoint.${startingPoint}Hint`)}
          selected={startingPoint === values.starting_point}
          onPress={() => form.changeValues({ starting_point: startingPoint })}
        />
      ))}
      {isAwaitingSchedule && (
        <ErrorBanner error={scheduleQuery.error} onRetry={scheduleQuery.refetch} />
      )}
      {values.starting_point === 'balance' && <OpeningBalanceFields form={form} />}
      {values.opening_grant && <GrantQuestion form={form} grant={values.opening_grant} />}
    </>
  );
}

function OpeningBalanceFields({ form }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_AMOUNT_FIELD_WIDTH * fontScale };

  return (
    <FieldCard>
      <View style={styles.amount}>
        <FormField
          component={TextField}
          {...form.bindField('opening_balance_days')}
          label={t('rules.startingPoint.days')}
          suffix={t('rules.units.days')}
          keyboardType="decimal-pad"
          style={fieldStyle}
        />
        <FormField
          component={TextField}
          {...form.bindField('opening_balance_hours')}
          label={t('rules.startingPoint.hours')}
          suffix={t('rules.units.hours')}
          placeholder="0"
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          autoCorrect={false}
          style={fieldStyle}
        />
      </View>
      <RuleDateField
        form={form}
        name="effective_from"
        label={t('rules.startingPoint.date')}
        hint={t('rules.startingPoint.dateHint')}
        minimumDate={form.values.hire_date}
      />
    </FieldCard>
  );
}

function GrantQuestion({ form, grant }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const answer = form.values.grant_answer;
  const options = ['included', 'excluded'].map((value) => ({
    value,
    title: t(`rules.startingPoint.${value}`),
    subtitle: t(`rules.startingPoint.${value}Hint`),
  }));

  return (
    <FormField
      component={QuestionField}
      {...form.bindField('grant_answer')}
      question={t('rules.startingPoint.grantQuestion', {
        days: t('common.dayCount', { count: grant.days }),
        date: formatDate(grant.date, 'monthDay'),
      })}
      options={options}
      value={answer === 'stored' ? 'excluded' : answer}
    />
  );
}

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.lg },
});
