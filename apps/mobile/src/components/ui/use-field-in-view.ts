import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Shows the hint or the error under a field too. */
const ROOM_BELOW = 56;

interface FieldInView {
  scrollProps: ScrollViewProps;
  /** For the view that holds everything in the scroll view. */
  contentRef: RefObject<View | null>;
}

/** Scrolls to the field being typed in, which iOS leaves hidden when the keyboard takes its room. */
export function useFieldInView(scroll: RefObject<ScrollView | null>): FieldInView {
  const content = useRef<View>(null);
  const visibleHeight = useRef(0);

  function reveal(): void {
    if (!Keyboard.isVisible() || !content.current) return;
    focusedField()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = top + height + ROOM_BELOW - visibleHeight.current;
      if (y > 0) scroll.current?.scrollTo({ y });
    });
  }

  const onKeyboard = useEffectEvent(reveal);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => onKeyboard());
    return () => subscription.remove();
  }, []);

  return {
    contentRef: content,
    scrollProps: {
      onContentSizeChange: reveal,
      onLayout: ({ nativeEvent }) => {
        visibleHeight.current = nativeEvent.layout.height;
        reveal();
      },
    },
  };
}

/** React Native's own type leaves out that there may be none. */
function focusedField(): ReturnType<typeof TextInput.State.currentlyFocusedInput> | null {
  return TextInput.State.currentlyFocusedInput();
}
