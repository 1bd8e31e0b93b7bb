import { Children, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../constants/theme';

interface ChipScrollerProps {
  /** The chip to scroll into view when it is laid out. */
  revealedIndex?: number;
  children: ReactNode;
}

/** One line of chips that scrolls to the screen's edges. Its parent must be inset by the gutter. */
export function ChipScroller({ revealedIndex, children }: ChipScrollerProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const screenWidth = useSafeAreaFrame().width;

  const handleChipLayout = (index: number, { nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (index === revealedIndex) {
      scrollRef.current?.scrollTo({ x: Math.max(0, layout.x + layout.width + SPACING.gutter - screenWidth) });
    }
  };

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {Children.map(Children.toArray(children), (chip, index) => (
        <View onLayout={event => handleChipLayout(index, event)}>{chip}</View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  content: {
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    gap: SPACING.gapSmall,
    paddingHorizontal: SPACING.gutter,
  },
});
