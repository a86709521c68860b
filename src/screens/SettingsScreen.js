import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../api/account';
import { useRefresh } from '../api/refresh';
import { useSettings } from '../api/settings';
import { PremiumCard } from '../components/premium/PremiumCard';
import { WorkRulesRow } from '../components/rules/WorkRulesRow';
import { AccountSection } from '../components/settings/AccountSection';
import { CalendarSection } from '../components/settings/CalendarSection';
import { GeneralSection } from '../components/settings/GeneralSection';
import { RemindersSection } from '../components/settings/RemindersSection';
import {
  AppText,
  QueryState,
  RowGroup,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonRows,
} from '../components/ui';

const skeleton = (
  <>
    <Skeleton height={62} radius="headerCard" />
    <SkeletonRows count={1} />
    <SkeletonRows count={4} />
    <SkeletonRows count={3} />
  </>
);

/** The Settings tab. Language, appearance and sign-out work even if the settings do not load. */
export function SettingsScreen() {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const queries = [useAccount(), useSettings()];

  return (
    <Screen title={t('common.tabs.settings')} onRefresh={refresh}>
      <QueryState queries={queries} skeleton={skeleton}>
        {(user) => (
          <>
            <PremiumCard user={user} />
            <SectionHeader title={t('settings.sections.leave')} />
            <RowGroup>
              <WorkRulesRow />
            </RowGroup>
            <RemindersSection />
            <CalendarSection />
          </>
        )}
      </QueryState>
      <GeneralSection />
      <AccountSection />
      <AppText variant="caption" color="textMuted" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  );
}
