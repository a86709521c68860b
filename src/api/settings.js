import { queryOptions, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { DEFAULT_CALENDAR_COLORS } from '../constants/colors';
import { useIsPremiumLocked } from './account';
import { apiClient } from './client';
import { replaceQueryData, useWriteMutation } from './mutations';
import { ROOT_KEYS } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['Settings']} Settings */

export const DEFAULT_COLOR_SETTINGS = {
  color_sat: DEFAULT_CALENDAR_COLORS.saturday,
  color_sun: DEFAULT_CALENDAR_COLORS.sunday,
  color_leave: DEFAULT_CALENDAR_COLORS.leave,
};

/** The columns and colours that apply without Premium. */
export const DEFAULT_VIEW_SETTINGS = { columns: 1, ...DEFAULT_COLOR_SETTINGS };

export const settingsQuery = queryOptions({
  queryKey: ROOT_KEYS.settings,
  queryFn: async () => (await apiClient.get('/settings')).settings,
});

/**
 * The settings as the server stores them.
 * @returns {import('@tanstack/react-query').UseQueryResult<Settings>}
 */
export function useSettings() {
  return useQuery(settingsQuery);
}

/**
 * The settings to display: the stored ones with any change that is still being saved, and the
 * default columns and colours while Premium is locked. Until they load, only those defaults.
 * @returns {Partial<Settings>}
 */
export function useEffectiveSettings() {
  const { data: storedSettings } = useSettings();
  const isPremiumLocked = useIsPremiumLocked();
  const pendingChanges = useMutationState({
    filters: { mutationKey: ROOT_KEYS.settings, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });

  return useMemo(() => {
    const settings = Object.assign({}, DEFAULT_VIEW_SETTINGS, storedSettings, ...pendingChanges);
    return isPremiumLocked ? { ...settings, ...DEFAULT_VIEW_SETTINGS } : settings;
  }, [storedSettings, pendingChanges, isPremiumLocked]);
}

/** Changes the given fields of the settings. */
export function useUpdateSettings() {
  const queryClient = useQueryClient();

  return useWriteMutation({
    mutationKey: ROOT_KEYS.settings,
    async mutationFn(changes) {
      const { updated_at } = await queryClient.ensureQueryData(settingsQuery);
      return apiClient.put('/settings', { ...changes, updated_at });
    },
    updateCache: (_queryClient, { settings }) =>
      replaceQueryData(queryClient, ROOT_KEYS.settings, settings),
    invalidatedKeys: [ROOT_KEYS.googleConnection],
  });
}
