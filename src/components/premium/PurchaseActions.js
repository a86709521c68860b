import { useTranslation } from 'react-i18next';

import { useUnconfirmedPurchase } from '../../api/billing';
import { useIsOnline } from '../../api/connectivity';
import { AppText, Banner, Button, ErrorBanner } from '../ui';
import { usePurchase } from './usePurchase';

const OUTCOME_VARIANTS = {
  purchased: 'success',
  restored: 'success',
  pending: 'info',
  cancelled: 'info',
  nothing_to_restore: 'info',
  unavailable: 'info',
  unconfirmed: 'warning',
  failed: 'error',
};

/** Purchase and Restore, under the outcome of the last attempt. */
export function PurchaseActions({ isSubscribed, isStoreAvailable }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const purchase = usePurchase();
  const pendingOperation = purchase.isPending ? purchase.variables : null;
  const isFirstSubmission = pendingOperation === 'purchase' || pendingOperation === 'restore';
  const needsResubmission =
    Boolean(useUnconfirmedPurchase()) && !isFirstSubmission && !isSubscribed;

  function getButtonProps(operation) {
    return {
      label: t(`premium.actions.${operation}`),
      pending: pendingOperation === operation,
      disabled: !isOnline || purchase.isPending || (!isStoreAvailable && !needsResubmission),
      onPress: () => purchase.mutate(operation),
    };
  }

  if (needsResubmission) {
    return (
      <>
        <OutcomeBanner outcome="unconfirmed" />
        <Button {...getButtonProps('resubmit')} />
      </>
    );
  }
  return (
    <>
      {isStoreAvailable ? (
        <PurchaseResult purchase={purchase} isSubscribed={isSubscribed} />
      ) : (
        <OutcomeBanner outcome="unavailable" />
      )}
      {!isSubscribed && <Button {...getButtonProps('purchase')} />}
      <Button compact variant="text" {...getButtonProps('restore')} />
    </>
  );
}

function PurchaseResult({ purchase: { data: status, error, variables: operation }, isSubscribed }) {
  const { t } = useTranslation();

  if (error?.code === 'receipt_in_use') {
    return <Banner variant="error" message={error.message} detail={t('premium.otherAccount')} />;
  }
  const isRestore = operation === 'restore';
  // A request that timed out may still have been accepted.
  if (error && isSubscribed && !isRestore) return <OutcomeBanner outcome="purchased" />;
  if (error) return <ErrorBanner error={error} />;
  if (status === 'purchased' && isRestore) return <OutcomeBanner outcome="restored" />;
  if (status) return <OutcomeBanner outcome={status} />;
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {isSubscribed ? t('premium.manageHint') : t('premium.priceHint')}
    </AppText>
  );
}

function OutcomeBanner({ outcome }) {
  const { t } = useTranslation();

  return (
    <Banner
      variant={OUTCOME_VARIANTS[outcome]}
      message={t(`premium.outcomes.${outcome}.message`)}
      detail={t(`premium.outcomes.${outcome}.detail`)}
    />
  );
}
