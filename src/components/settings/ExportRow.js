import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { fetchCsvExport } from '../../api/csvExport';
import { useAdapters } from '../../store/AdaptersProvider';
import { useToday } from '../../store/TodayProvider';
import { ListRow, showErrorToast } from '../ui';

/** Downloads the CSV of every record and opens the share sheet with it. */
export function ExportRow() {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const today = useToday();
  const isOnline = useIsOnline();
  const { mutate: downloadCsv, isPending } = useMutation({ mutationFn: fetchCsvExport });

  function shareCsv(content) {
    sharing
      .shareFile({ fileName: `nokori-${today}.csv`, content, mimeType: 'text/csv' })
      .catch(() => showErrorToast({ message: t('settings.export.shareFailed') }));
  }

  function exportCsv() {
    // These callbacks do not run after unmounting, so no file is written after sign-out.
    downloadCsv(undefined, {
      onSuccess: shareCsv,
      onError: (error) => showErrorToast(error, exportCsv),
    });
  }

  return (
    <ListRow
      icon="share"
      title={t('settings.export.title')}
      subtitle={t('settings.export.subtitle')}
      pending={isPending}
      disabled={!isOnline}
      onPress={exportCsv}
    />
  );
}
