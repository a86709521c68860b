import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormatters } from './dateFormatters';
import { createLeaveFormatters } from './leaveFormatters';

/** Returns the date, amount and name formatters. They change only with the app's language. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;

  return useMemo(
    () => ({ ...createDateFormatters(language), ...createLeaveFormatters(t, language) }),
    [t, language],
  );
}
