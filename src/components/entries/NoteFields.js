import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NOTE_COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import { FormField, SwatchPicker, TextField } from '../ui';
import { getNoteLength, MAX_NOTE_LENGTH, validateNote } from './dayFormValues';

/** The note's text and colour. A new note that `isOnlyContent` of the date must not be empty. */
export const NoteFields = memo(function NoteFields({
  control,
  noteText,
  hasSavedNote,
  isOnlyContent,
}) {
  const { t } = useTranslation();
  const noteLength = getNoteLength(noteText);
  const colorOptions = Object.entries(NOTE_COLORS).map(([name, color]) => ({
    value: name,
    color,
    label: t(`ui.colors.${name}`),
  }));

  // `maxLength` on the input would silently truncate pasted text.
  function validateText(text) {
    const isRequired = isOnlyContent && !hasSavedNote;
    if (isRequired && getNoteLength(text) === 0) return t('entries.note.required');
    return validateNote(text, t);
  }

  return (
    <View style={styles.fields}>
      <FormField
        component={TextField}
        control={control}
        name="noteText"
        rules={{ validate: validateText }}
        label={t('entries.fields.note')}
        placeholder={t('entries.note.placeholder')}
        suffix={`${noteLength}/${MAX_NOTE_LENGTH}`}
        hint={hasSavedNote && noteLength === 0 ? t('entries.note.willBeDeleted') : undefined}
        multiline
      />
      <FormField
        component={SwatchPicker}
        control={control}
        name="noteColor"
        label={t('entries.fields.noteColor')}
        options={colorOptions}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  fields: { gap: SPACING.xs },
});
