import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** Leaves room under the field for its error message. */
const FIELD_BOTTOM_MARGIN = 40;

interface FormScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A scroll view that brings its focused field into view once the keyboard has made it shorter. */
export function FormScrollView({ ref, ...props }: FormScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const contentView = useRef<View>(null!);
  const viewport = useRef({ offset: 0, height: 0 });

  useImperativeHandle(ref, () => scrollView.current!, []);

  useEffect(() => {
    const revealField = (_x: number, y: number, _width: number, height: number) => {
      const requiredOffset = y + height + FIELD_BOTTOM_MARGIN - viewport.current.height;
      if (requiredOffset > viewport.current.offset) {
        scrollView.current?.scrollTo({ y: requiredOffset });
      }
    };
    // The measurement fails, and nothing scrolls, when the focused field belongs to another scroll view.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentView.current,
        revealField,
        () => undefined,
      ),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      innerViewRef={contentView}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={event => (viewport.current.height = event.nativeEvent.layout.height)}
      onScroll={event => (viewport.current.offset = event.nativeEvent.contentOffset.y)}
      {...props}
    />
  );
}
