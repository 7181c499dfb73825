import { useEffect, useRef } from 'react';
import { Keyboard, Platform, ScrollView, TextInput } from 'react-native';

import { SPACING } from '../constants/theme';

// Leaves room for the field's message below its input.
const INPUT_MARGIN = SPACING.xxl;

/**
 * A ScrollView for use in a KeyboardAvoidingView, which scrolls the focused input into the reduced viewport.
 * Android's ScrollView does that natively. On iOS a multiline input would stay behind the keyboard.
 */
export function FormScrollView(scrollViewProps) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    if (Platform.OS !== 'ios') {
      return undefined;
    }
    function revealInput(_left, top, _width, height) {
      const viewport = viewportRef.current;
      const offset = top + height + INPUT_MARGIN - viewport.height;
      // UIKit scrolls to the caret of an input that is taller than the viewport.
      if (height <= viewport.height && offset > viewport.offset) {
        scrollViewRef.current.scrollTo({ y: Math.min(offset, top) });
      }
    }
    // measureLayout does not call back for an input outside this ScrollView.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, revealInput),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height)}
      {...scrollViewProps}
    />
  );
}
