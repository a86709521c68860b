import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Room below the focused input for its hint or error.
const INPUT_MARGIN = 40;

/**
 * A `ScrollView` that keeps the focused input visible when the keyboard shrinks it. iOS does not
 * do so for multiline inputs, and neither platform leaves room for the error below the input.
 */
export function FormScrollView(scrollViewProps) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minimumOffset = top + height + INPUT_MARGIN - viewportRef.current.height;
      if (minimumOffset > viewportRef.current.offset) {
        scrollRef.current?.scrollTo({ y: minimumOffset });
      }
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  function handleLayout({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
    scrollToFocusedInput();
  }

  function handleScroll({ nativeEvent }) {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onLayout={handleLayout}
      onScroll={handleScroll}
      {...scrollViewProps}
    />
  );
}
