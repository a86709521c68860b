import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader, SheetModal } from '../ui';

/** Asks which kind of RuleSet to add, and calls `onSelect` with the `kind` of a `FormContext`. */
export function AddRulesSheet({ visible, onSelect, onClose }) {
  const { t } = useTranslation();
  const getRowProps = (kind) => ({
    title: t(`rules.kinds.${kind}.title`),
    subtitle: t(`rules.kinds.${kind}.description`),
    onPress: () => onSelect(kind),
  });

  return (
    <SheetModal visible={visible} title={t('rules.list.addQuestion')} onClose={onClose}>
      <RowGroup>
        <ListRow icon="create" {...getRowProps('revision')} />
        <ListRow icon="briefcase" {...getRowProps('newJob')} />
      </RowGroup>
      <SectionHeader title={t('rules.list.addHistory')} />
      <RowGroup>
        <ListRow icon="time" tone="neutral" {...getRowProps('earlierRules')} />
        <ListRow icon="archive" tone="neutral" {...getRowProps('earlierJob')} />
      </RowGroup>
    </SheetModal>
  );
}
