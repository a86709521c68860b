import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { Divider } from './RowGroup';

// Room below the focused input for its hint or error.
const INPUT_MARGIN = 40;
// Overflow below this height is only the content's bottom padding.
const OVERFLOW_TOLERANCE = 8;

/**
 * A `ScrollView` that keeps the focused input visible when the keyboard shrinks it. With
 * `hasHeader` or `hasFooter`, a divider marks the edge beyond which content is hidden.
 */
export function FormScrollView({ hasHeader = false, hasFooter = false, ...scrollViewProps }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  const scrollToFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minimumOffset = top + height + INPUT_MARGIN - viewportHeight;
      if (minimumOffset > offsetRef.current) scrollRef.current?.scrollTo({ y: minimumOffset });
    });
  }, [viewportHeight]);

  useEffect(() => {
    // Android reports the keyboard before the viewport shrinks, and iOS after. `contentHeight`
    // changes when a multiline input grows.
    scrollToFocusedInput();
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput, contentHeight]);

  function handleScroll({ nativeEvent }) {
    offsetRef.current = nativeEvent.contentOffset.y;
    setIsScrolled(nativeEvent.contentOffset.y > 0);
  }

  return (
    <>
      {hasHeader && <Divider hidden={!isScrolled} />}
      <ScrollView
        ref={scrollRef}
        innerViewRef={contentRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={handleScroll}
        {...scrollViewProps}
      />
      {hasFooter && contentHeight > viewportHeight + OVERFLOW_TOLERANCE && <Divider />}
    </>
  );
}
