import { useTranslation } from 'react-i18next';

import { Button, QueryState, Screen, Skeleton } from '../components/ui';
import { useSession } from '../store/SessionProvider';

const skeleton = (
  <>
    <Skeleton height={140} radius="headerCard" />
    <Skeleton height={400} radius="card" />
  </>
);

/** Shown until `rulesQuery` has the data that decides between onboarding and the calendar. */
export function LaunchScreen({ rulesQuery }) {
  const { t } = useTranslation();
  const { signOut } = useSession();

  const footer = rulesQuery.isError && (
    <Button variant="text" label={t('common.actions.signOut')} onPress={signOut} />
  );
  return (
    <Screen footer={footer}>
      <QueryState queries={[rulesQuery]} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
