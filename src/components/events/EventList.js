import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEventPages } from '../../api/events';
import { useRefresh } from '../../api/refresh';
import { SPACING } from '../../constants/spacing';
import { useToday } from '../../store/TodayProvider';
import { useFormatters } from '../../utils/useFormatters';
import {
  ErrorBanner,
  QueryState,
  RowGroupItem,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  useRefreshControl,
} from '../ui';
import { EventRow } from './EventRow';
import { buildListItems, UPCOMING_SECTION } from './listItems';
import { useEditorNavigation } from './useEditorNavigation';

// With the default of 250 ms no row counts as visible during a fling, so no page would load.
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

/** The events of `types`, newest first, loaded one page ahead of the viewport. */
export function EventList({ types, emptyState }) {
  const { t } = useTranslation();
  const today = useToday();
  const { openEvent } = useEditorNavigation();
  const refreshControl = useRefreshControl(useRefresh());
  const [visiblePageIndex, setVisiblePageIndex] = useState(0);
  const pagesQuery = useEventPages(types, visiblePageIndex);
  const { data: pages } = pagesQuery;
  const items = useMemo(() => buildListItems(pages ?? [], today), [pages, today]);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const renderItem = useCallback(
    ({ item }) =>
      item.type === 'heading' ? (
        <SectionHeading section={item.section} />
      ) : (
        <RowGroupItem first={item.isFirst} last={item.isLast}>
          <EventRow event={item.event} onPress={openEvent} />
        </RowGroupItem>
      ),
    [openEvent],
  );

  const trackVisiblePage = useCallback(({ viewableItems }) => {
    const firstItem = viewableItems[0]?.item;
    if (firstItem) setVisiblePageIndex(firstItem.pageIndex);
  }, []);

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        aria-label={t('events.listLabel')}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={trackVisiblePage}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <QueryState queries={[pagesQuery]} skeleton={<ListSkeleton />}>
            {() => emptyState}
          </QueryState>
        }
        ListFooterComponent={
          pages && pagesQuery.hasNextPage ? (
            <NextPageStatus error={pagesQuery.error} onRetry={pagesQuery.refetch} />
          ) : null
        }
      />
    </View>
  );
}

function SectionHeading({ section }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const title =
    section === UPCOMING_SECTION ? t('events.upcoming') : formatDate(section, 'yearMonth');
  return (
    <View style={styles.heading}>
      <SectionHeader title={title} />
    </View>
  );
}

function ListSkeleton() {
  return [2, 5].map((rowCount) => (
    <View key={rowCount}>
      <Skeleton width={96} height={12} style={styles.skeletonHeading} />
      <SkeletonRows count={rowCount} />
    </View>
  ));
}

function NextPageStatus({ error, onRetry }) {
  if (error) return <ErrorBanner error={error} onRetry={onRetry} style={styles.footer} />;
  return (
    <SkeletonGroup style={styles.footer}>
      <SkeletonRows count={2} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  // The list spans the screen's side padding, so that its scroll indicator is at the edge.
  container: { flex: 1, marginHorizontal: -SPACING.lg, marginTop: -SPACING.xs },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  heading: { paddingVertical: SPACING.md },
  skeletonHeading: { marginTop: SPACING.lg, marginBottom: SPACING.md },
  footer: { marginTop: SPACING.md },
});
