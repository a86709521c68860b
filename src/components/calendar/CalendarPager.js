import { memo, useDeferredValue, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SwiperFlatList } from 'react-native-swiper-flatlist';

import { SPACING } from '../../constants/spacing';
import { useToday } from '../../store/TodayProvider';
import { addMonths, countMonthsBetween } from '../../utils/dates';
import { CalendarPage } from './CalendarPage';
import { isMonthInRange, MONTHS_PER_PAGE } from './pages';

const PAGES_PER_SIDE = 18;

function listStartMonths(anchorMonth, columns, today) {
  return Array.from({ length: 2 * PAGES_PER_SIDE + 1 }, (_, index) =>
    addMonths(anchorMonth, (index - PAGES_PER_SIDE) * MONTHS_PER_PAGE[columns]),
  ).filter((month) => isMonthInRange(month, today));
}

/**
 * Shows the page that begins with `startMonth`, and calls `onChange` with the start month of the
 * page that a swipe reaches. The swiper holds the pages around an anchor month, and restarts from
 * a new anchor when `startMonth` leaves them.
 */
export const CalendarPager = memo(function CalendarPager({ startMonth, columns, onChange }) {
  const today = useToday();
  const [anchorMonth, setAnchorMonth] = useState(startMonth);
  const startMonths = useMemo(
    () => listStartMonths(anchorMonth, columns, today),
    [anchorMonth, columns, today],
  );

  const pageOffset = countMonthsBetween(anchorMonth, startMonth) / MONTHS_PER_PAGE[columns];
  if (!Number.isInteger(pageOffset) || Math.abs(pageOffset) >= PAGES_PER_SIDE) {
    setAnchorMonth(startMonth);
  }

  return (
    <PageSwiper
      key={`${anchorMonth}/${columns}`}
      startMonths={startMonths}
      columns={columns}
      currentIndex={startMonths.indexOf(startMonth)}
      onChange={onChange}
    />
  );
});

function PageSwiper({ startMonths, columns, currentIndex, onChange }) {
  const { width } = useWindowDimensions();
  const swiperRef = useRef(null);
  const scrolledIndexRef = useRef(currentIndex);
  const [initialOffset] = useState({ x: currentIndex * width, y: 0 });
  // The neighbours of the current page mount in the background, after it is on screen.
  const settledIndex = useDeferredValue(currentIndex, Infinity);

  function scrollToPage(index) {
    scrolledIndexRef.current = index;
    swiperRef.current.scrollToIndex({ index, animated: false });
  }

  useLayoutEffect(() => {
    if (scrolledIndexRef.current !== currentIndex) scrollToPage(currentIndex);
  }, [currentIndex]);

  // `onChangeIndex` waits until a page has been visible for 200 ms, which makes the title lag.
  function handleScroll({ nativeEvent }) {
    const index = Math.round(nativeEvent.contentOffset.x / width);
    if (index === scrolledIndexRef.current || !startMonths[index]) return;
    scrolledIndexRef.current = index;
    onChange(startMonths[index]);
  }

  function renderPage({ item: startMonth, index }) {
    const isCurrent = index === currentIndex;
    const isMounted = isCurrent || Math.abs(index - settledIndex) <= 1;
    return (
      <View aria-hidden={!isCurrent} style={[styles.page, { width }]}>
        {isMounted && (
          <CalendarPage startMonth={startMonth} columns={columns} isCurrent={isCurrent} />
        )}
      </View>
    );
  }

  return (
    <SwiperFlatList
      ref={swiperRef}
      e2eID="calendar-pager"
      data={startMonths}
      renderItem={renderPage}
      // Distant pages are empty views. With all of them laid out, a jump needs no second render.
      renderAll
      removeClippedSubviews={false}
      contentOffset={initialOffset}
      onContentSizeChange={() => scrollToPage(scrolledIndexRef.current)}
      onScroll={handleScroll}
      scrollEventThrottle={16}
      style={styles.swiper}
    />
  );
}

const styles = StyleSheet.create({
  // The swiper spans the window, and each page leaves room for the shadow of its card.
  swiper: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
  page: { flexGrow: 1, paddingVertical: SPACING.sm },
});
