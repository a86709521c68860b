import { useTranslation } from 'react-i18next';

import { useIsPremiumLocked } from '../../api/account';
import { Icon, ListRow, RowGroup, SectionHeader } from '../ui';

const FEATURES = [
  { name: 'columns', icon: 'apps', tone: 'sky' },
  { name: 'colors', icon: 'color-palette', tone: 'violet' },
  { name: 'google', icon: 'sync', tone: 'orange' },
];

/** What Premium adds, and what stays free. */
export function PremiumFeatures() {
  const { t } = useTranslation();
  const indicator = useIsPremiumLocked() ? (
    <Icon name="lock-closed" size={16} color="outline" />
  ) : (
    <Icon name="checkmark-circle" color="success" />
  );

  return (
    <>
      <SectionHeader title={t('premium.features.heading')} />
      <RowGroup>
        {FEATURES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`premium.features.${name}.title`)}
            subtitle={t(`premium.features.${name}.subtitle`)}
            trailing={indicator}
          />
        ))}
      </RowGroup>
      <SectionHeader title={t('premium.free.heading')} />
      <RowGroup>
        <ListRow
          icon="leaf"
          tone="success"
          title={t('premium.free.title')}
          subtitle={t('premium.free.subtitle')}
        />
      </RowGroup>
    </>
  );
}
