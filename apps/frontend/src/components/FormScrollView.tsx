import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** Space kept visible below the focused input, for its character count and error. */
const INPUT_MARGIN = 48;

/**
 * A ScrollView that keeps the focused input visible when the keyboard reduces its height.
 * Android's ScrollView and browsers do that natively; iOS does it only after the next keystroke.
 */
export function FormScrollView({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  useImperativeHandle(ref, () => scrollView.current as ScrollView);

  function scrollToFocusedInput(): void {
    const input = TextInput.State.currentlyFocusedInput()?.getBoundingClientRect();
    const viewport = scrollView.current?.getNativeScrollRef()?.getBoundingClientRect();
    if (!input || !viewport) return;
    // The top of an input that is taller than the viewport stays visible.
    const distance = Math.min(input.bottom + INPUT_MARGIN - viewport.bottom, input.top - viewport.top);
    if (distance > 0) scrollView.current?.scrollTo({ y: scrollOffset.current + distance });
  }

  if (Platform.OS !== 'ios') return <ScrollView ref={scrollView} {...props} />;
  return (
    <ScrollView
      ref={scrollView}
      onLayout={scrollToFocusedInput}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
