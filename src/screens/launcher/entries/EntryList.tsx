import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Card } from '../../../components/Card';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { reorderEntries } from '../../../store/launcher/entryCommands';
import type { LauncherEntry } from '../../../types/launcher';
import { EntryRow } from './EntryRow';

interface EntryListProps {
  entries: LauncherEntry[];
  /** The enclosing scroll view, which scrolls when a row is dragged to its edge. */
  scrollRef: AnimatedRef<ScrollView>;
  onTest(entry: LauncherEntry): void;
  onMenu(entryId: string): void;
}

export function EntryList({ entries, scrollRef, onTest, onMenu }: EntryListProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  // The grid keeps a dragged order by itself, so a failed save remounts it with the stored order.
  const [failedSaveCount, setFailedSaveCount] = useState(0);

  const handleMove = async (fromIndex: number, toIndex: number) => {
    if (toIndex === fromIndex || toIndex < 0 || toIndex >= entries.length) {
      return;
    }
    const orderedIds = entries.map(entry => entry.id);
    orderedIds.splice(toIndex, 0, ...orderedIds.splice(fromIndex, 1));
    const result = await dispatch(reorderEntries(orderedIds));
    if (result.status === 'done') {
      AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1} of ${entries.length}`);
    } else {
      setFailedSaveCount(count => count + 1);
    }
  };

  return (
    <Card style={styles.card}>
      <Sortable.Grid
        key={failedSaveCount}
        data={entries}
        customHandle
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        inactiveItemOpacity={0.6}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        renderItem={({ item, index }) => (
          <EntryRow
            entry={item}
            hasDivider={index > 0}
            onMoveBy={offset => handleMove(index, index + offset)}
            onTest={() => onTest(item)}
            onMenu={() => onMenu(item.id)}
          />
        )}
        onDragStart={() => haptics.playImpact()}
        onOrderChange={() => haptics.playSelection()}
        onDragEnd={({ fromIndex, toIndex }) => handleMove(fromIndex, toIndex)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
