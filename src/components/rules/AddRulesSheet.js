import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SheetModal } from '../ui';

const KIND_ICONS = { revision: 'create', newJob: 'briefcase' };

/** Asks which kind of RuleSet to add, and calls `onSelect` with `revision` or `newJob`. */
export function AddRulesSheet({ visible, onSelect, onClose }) {
  const { t } = useTranslation();
  return (
    <SheetModal visible={visible} title={t('rules.list.addQuestion')} onClose={onClose}>
      <RowGroup>
        {Object.entries(KIND_ICONS).map(([kind, icon]) => (
          <ListRow
            key={kind}
            icon={icon}
            title={t(`rules.kinds.${kind}.title`)}
            subtitle={t(`rules.kinds.${kind}.description`)}
            onPress={() => onSelect(kind)}
          />
        ))}
      </RowGroup>
    </SheetModal>
  );
}
