import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPremiumLocked } from '../api/account';
import { useGoogleConnection } from '../api/googleCalendar';
import { GoogleCalendarActions } from '../components/settings/GoogleCalendarActions';
import { GOOGLE_STATUSES } from '../components/settings/googleStatus';
import {
  Button,
  EmptyState,
  hideToast,
  OfflineBanner,
  QueryState,
  Sheet,
  Skeleton,
} from '../components/ui';

const skeleton = (
  <>
    <Skeleton height={200} radius="card" />
    <Skeleton height={52} radius="button" />
  </>
);

/** The sheet that explains the status of Google Calendar sync, and connects or disconnects it. */
export function GoogleCalendarScreen({ navigation }) {
  const { t } = useTranslation();
  const connectionQuery = useGoogleConnection();
  const status = connectionQuery.data?.status;
  const needsPremium = useIsPremiumLocked() && status === 'paused';
  // A sync warning would repeat this sheet's status, and cover its buttons.
  useEffect(hideToast, []);

  return (
    <Sheet
      title={t('settings.google.title')}
      onClose={navigation.goBack}
      action={
        <Button
          compact
          variant="secondary"
          label={t('common.actions.done')}
          onPress={navigation.goBack}
        />
      }
      footer={status && <GoogleCalendarActions status={status} />}
    >
      <OfflineBanner />
      <QueryState queries={[connectionQuery]} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon={GOOGLE_STATUSES[status].icon}
            tone={GOOGLE_STATUSES[status].tone}
            title={t(`settings.google.status.${status}`)}
            message={t(`settings.google.explanations.${needsPremium ? 'locked' : status}`)}
          />
        )}
      </QueryState>
    </Sheet>
  );
}
