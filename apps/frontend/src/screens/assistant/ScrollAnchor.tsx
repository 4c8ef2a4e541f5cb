import { useRef, type ReactNode, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { Stack } from '../../components/layout';

interface Props {
  /** The anchor must be a direct child of this view's content. */
  scrollRef: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** Scrolls to the top of `children` once, on mount, so that a long answer is read from its first line. */
export function ScrollAnchor({ scrollRef, children }: Props): ReactNode {
  const hasScrolled = useRef(false);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    // Deferred by one frame, because `scrollTo` clamps to the native content size, which may still be stale.
    requestAnimationFrame(() => scrollRef.current?.scrollTo({ y: layout.y, animated: false }));
  }

  return <Stack onLayout={handleLayout}>{children}</Stack>;
}
