import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGrants } from '../api/grants';
import { AutomaticGrantSheet } from '../components/grants/AutomaticGrantSheet';
import { ManualGrantSheet } from '../components/grants/ManualGrantSheet';
import { EmptyState, ErrorState, Sheet, Skeleton, SkeletonGroup } from '../components/ui';

/**
 * Shows the grant `grantId`, or adds a grant without it. `initialGrant` is the caller's copy, which
 * is the only one for an automatic grant dated after the end of the grant list.
 */
export function GrantEditorScreen({ navigation, route }) {
  function closeEditor() {
    // A save can finish after the user has dismissed the sheet.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <GrantEditor key={route.params?.grantId} {...route.params} onClose={closeEditor} />;
}

function GrantEditor({ grantId, initialGrant, onClose }) {
  const { t } = useTranslation();
  const grantsQuery = useGrants();
  const grants = grantsQuery.data?.grants;
  const [isOverriding, setIsOverriding] = useState(false);

  // A delete or an override removes the grant from the list while this sheet is still on screen.
  const [grant, setGrant] = useState(initialGrant);
  const listedGrant = grants?.find(({ id }) => id === grantId);
  if (listedGrant && listedGrant !== grant) setGrant(listedGrant);

  if (!grants || (grantId && !grant)) {
    return (
      <Sheet title={grantId ? t('grants.title') : t('grants.add')} onClose={onClose}>
        <GrantLoadStatus grantsQuery={grantsQuery} />
      </Sheet>
    );
  }
  if (grant && grant.source !== 'manual' && !isOverriding) {
    return (
      <AutomaticGrantSheet
        grant={grant}
        onOverride={() => setIsOverriding(true)}
        onClose={onClose}
      />
    );
  }
  return <ManualGrantSheet grant={grant} grants={grants} onClose={onClose} />;
}

function GrantLoadStatus({ grantsQuery: { isFetching, error, refetch } }) {
  const { t } = useTranslation();
  if (isFetching) {
    return (
      <SkeletonGroup>
        <Skeleton height={124} radius="button" />
        <Skeleton height={96} radius="button" />
        <Skeleton height={52} radius="button" />
      </SkeletonGroup>
    );
  }
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <EmptyState
      icon="search"
      title={t('grants.missing.title')}
      message={t('grants.missing.message')}
    />
  );
}
