import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPremiumLocked } from '../../api/account';
import { useIsOnline } from '../../api/connectivity';
import { useDisconnectGoogleCalendar } from '../../api/googleCalendar';
import { useUpdateSettings } from '../../api/settings';
import { Button, ConfirmDialog, ErrorBanner } from '../ui';
import { GOOGLE_STATUSES } from './googleStatus';
import { useGoogleConsent } from './useGoogleConsent';

/** The buttons that apply to a `status` of Google Calendar sync. */
export function GoogleCalendarActions({ status }) {
  const canStartSync = ['disconnected', 'reconnect_required', 'paused'].includes(status);

  return (
    <>
      {canStartSync && <StartSyncButton status={status} />}
      {GOOGLE_STATUSES[status].isConnected && <DisconnectButton />}
    </>
  );
}

function StartSyncButton({ status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremiumLocked = useIsPremiumLocked();
  const isOnline = useIsOnline();
  const consent = useGoogleConsent();
  const settingsUpdate = useUpdateSettings();
  const { error, isPending } = status === 'paused' ? settingsUpdate : consent;

  function startSync() {
    if (status === 'paused') settingsUpdate.mutate({ gcal_enabled: true });
    else consent.mutate();
  }

  if (isPremiumLocked) {
    return <Button label={t('premium.open')} onPress={() => navigation.replace('Premium')} />;
  }
  return (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t(`settings.google.start.${status}`)}
        pending={isPending}
        disabled={!isOnline}
        onPress={startSync}
      />
    </>
  );
}

function DisconnectButton() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerSecondary"
        label={t('settings.google.disconnect.action')}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DisconnectDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function DisconnectDialog({ onClose }) {
  const { t } = useTranslation();
  const { mutate: disconnectCalendar, isPending, error } = useDisconnectGoogleCalendar();

  return (
    <ConfirmDialog
      destructive
      icon="unlink"
      title={t('settings.google.disconnect.title')}
      message={t('settings.google.disconnect.message')}
      confirmLabel={t('settings.google.disconnect.action')}
      pending={isPending}
      onConfirm={() => disconnectCalendar(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    >
      <ErrorBanner error={error} />
    </ConfirmDialog>
  );
}
