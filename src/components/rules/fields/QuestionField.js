import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { AppText, Field, OptionCard } from '../../ui';

/**
 * A question with one `OptionCard` for each of `options` (`{ value, title, subtitle }`). Its error
 * is above the cards, which can extend below the screen.
 */
export function QuestionField({ question, options, value, error, onChange }) {
  return (
    <View role="radiogroup" aria-label={question} style={styles.group}>
      <Field error={error}>
        <AppText variant="bodyStrong">{question}</AppText>
      </Field>
      {options.map(({ value: optionValue, ...cardProps }) => (
        <OptionCard
          key={String(optionValue)}
          selected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...cardProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm, marginTop: SPACING.xs } });
