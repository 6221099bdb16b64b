import { clamp } from '@stepjam/core/song';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Part of the next item stays in view too, to show that there is more. */
const PEEK_ITEMS = 0.5;

interface Props extends ScrollViewProps {
  revealedIndex: number;
  itemCount: number;
}

/** Scrolls just enough to show one of its items, which are all about the same size. */
export function RevealingScrollView({ revealedIndex, itemCount, ...props }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const hasOpened = useRef(false);
  const [viewLength, setViewLength] = useState(0);
  const [contentLength, setContentLength] = useState(0);
  const mayAnimate = !useReducedMotion();

  const axis = props.horizontal ? 'x' : 'y';
  const side = props.horizontal ? 'width' : 'height';

  useEffect(() => {
    if (viewLength === 0 || contentLength <= viewLength) return;

    const itemLength = contentLength / itemCount;
    const nearest = clamp(offset.current, {
      min: (revealedIndex + 1 + PEEK_ITEMS) * itemLength - viewLength,
      max: (revealedIndex - PEEK_ITEMS) * itemLength,
    });
    const reachable = clamp(nearest, { min: 0, max: contentLength - viewLength });

    // It opens on its item, and slides only to later ones.
    scroller.current?.scrollTo({ [axis]: reachable, animated: mayAnimate && hasOpened.current });
    hasOpened.current = true;
  }, [revealedIndex, itemCount, viewLength, contentLength, axis, mayAnimate]);

  return (
    <ScrollView
      ref={scroller}
      alwaysBounceHorizontal={false}
      alwaysBounceVertical={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset[axis])}
      onLayout={({ nativeEvent }) => setViewLength(nativeEvent.layout[side])}
      onContentSizeChange={(width, height) => setContentLength({ width, height }[side])}
      {...props}
    />
  );
}
