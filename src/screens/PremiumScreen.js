import { useTranslation } from 'react-i18next';

import { useAccount } from '../api/account';
import { useCapabilities } from '../api/capabilities';
import { useRefresh } from '../api/refresh';
import { PremiumFeatures } from '../components/premium/PremiumFeatures';
import { PremiumHeader } from '../components/premium/PremiumHeader';
import { PurchaseActions } from '../components/premium/PurchaseActions';
import { useStoreStatus } from '../components/premium/usePurchase';
import { QueryState, Screen, Skeleton, SkeletonRows } from '../components/ui';

const skeleton = (
  <>
    <Skeleton height={194} radius="headerCard" />
    <SkeletonRows count={3} />
  </>
);

/** The trial or subscription, what it includes, and Purchase and Restore. */
export function PremiumScreen({ navigation }) {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const queries = [useAccount(), useCapabilities(), useStoreStatus()];
  const [user, capabilities, store] = queries.map((query) => query.data);

  const footer = user && capabilities && store && (
    <PurchaseActions
      isSubscribed={user.premium_status === 'active'}
      // Without the store's credentials the server could not confirm what the user has paid for.
      isStoreAvailable={
        store.isAvailable && capabilities.billing_platforms.includes(store.platform)
      }
    />
  );
  return (
    <Screen
      title={t('premium.title')}
      onBack={navigation.goBack}
      onRefresh={refresh}
      footer={footer}
    >
      <QueryState queries={queries} skeleton={skeleton}>
        {() => (
          <>
            <PremiumHeader user={user} />
            <PremiumFeatures />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
