import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { playHaptic } from '../../utils/haptics';
import { showToast } from '../ui';

/** Opens the editor of an Entry, a LeaveSource or an Event. Offline, it says why none opens. */
export function useEditorNavigation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return useMemo(() => {
    function openEditor(routeName, params) {
      if (isOnline) {
        navigation.navigate(routeName, params);
        return;
      }
      playHaptic('warning');
      showToast({ variant: 'info', message: t('events.offlineRecord') });
    }

    function openEntry({ id, date }) {
      openEditor('DayEditor', { date, entryId: id });
    }

    function openSource({ id, kind }) {
      if (kind === 'grant') openEditor('GrantEditor', { grantId: id });
      else openEditor('RuleSetEditor', { ruleSetId: id });
    }

    function openEvent({ entry, source, grant, rule_set_id: ruleSetId }) {
      if (entry) openEntry(entry);
      else if (source) openSource(source);
      else if (grant) openEditor('GrantEditor', { grantId: grant.id, initialGrant: grant });
      else openEditor('RuleSetEditor', { ruleSetId });
    }

    return { openEntry, openSource, openEvent };
  }, [isOnline, navigation, t]);
}
