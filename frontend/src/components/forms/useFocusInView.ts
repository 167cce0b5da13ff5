import { useRef, type Ref } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

const MARGIN = 12;

/** Props for a ScrollView that keep the field being typed in visible when the keyboard or a result takes its room. */
export function useFocusInView(): ScrollViewProps & { ref?: Ref<ScrollView> } {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  return {
    ref: scroll,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      offset.current = nativeEvent.contentOffset.y;
    },
    onLayout: () =>
      scroll.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, room) =>
        TextInput.State.currentlyFocusedInput()?.measureInWindow((_left, y, _wide, height) => {
          const covered = y + height + MARGIN - (top + room);
          if (covered > 0) scroll.current?.scrollTo({ y: offset.current + covered });
        }),
      ),
  };
}
