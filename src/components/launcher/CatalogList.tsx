import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { CATALOG_SECTIONS, createCatalogDraft } from '../../domain/launcher/catalog';
import { hasSameTarget } from '../../domain/launcher/entries';
import { useServices } from '../../hooks/useServices';
import type { CatalogApp, CustomTargetType, EntryDraft, EntryTarget } from '../../types/launcher';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { CatalogRow } from './CatalogRow';

/** A string is a section title. */
type CatalogItem = CatalogApp | string;

const ALL_ITEMS = CATALOG_SECTIONS.flatMap((section): CatalogItem[] => [section.title, ...section.apps]);
const FADE_HEIGHT = 56;

interface CatalogListProps {
  /** The search results, or null for the whole catalogue. */
  matches: CatalogApp[] | null;
  pickedTargets: EntryTarget[];
  onToggle(draft: EntryDraft): void;
  onCustomPress(targetType: CustomTargetType): void;
}

export function CatalogList({
  matches,
  pickedTargets,
  onToggle,
  onCustomPress,
}: CatalogListProps): ReactElement {
  const { EdgeFade } = useServices().views;
  const listRef = useRef<ComponentRef<typeof FlashList<CatalogItem>>>(null);
  const items = matches ?? ALL_ITEMS;

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [items]);

  if (items.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.emptyContent}
      >
        <EmptyState
          icon={SearchX}
          title="Not in the list"
          message="You can still add it with a link or a shortcut."
        >
          <Button label="Add a custom link" variant="neutral" onPress={() => onCustomPress('customScheme')} />
          <Button label="Add a shortcut" variant="neutral" onPress={() => onCustomPress('shortcut')} />
        </EmptyState>
      </ScrollView>
    );
  }

  const renderItem = ({ item, index }: { item: CatalogItem; index: number }) => {
    if (typeof item === 'string') {
      return (
        <AppText variant="overline" role="heading" style={index > 0 ? styles.title : styles.firstTitle}>
          {item}
        </AppText>
      );
    }
    const draft = createCatalogDraft(item);
    const isPicked = pickedTargets.some(target => hasSameTarget(target, draft));
    return <CatalogRow draft={draft} isPicked={isPicked} onToggle={onToggle} />;
  };

  return (
    <EdgeFade fadeHeight={FADE_HEIGHT}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={item => (typeof item === 'string' ? `section:${item}` : item.id)}
        getItemType={item => typeof item}
        // The default follows the top row when the results change, which would scroll past the best match.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        indicatorStyle="white"
        contentContainerStyle={styles.content}
      />
    </EdgeFade>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap, paddingBottom: FADE_HEIGHT },
  emptyContent: { paddingHorizontal: SPACING.gutter },
  firstTitle: { paddingTop: 4, paddingBottom: 4 },
  title: { paddingTop: 28, paddingBottom: 4 },
});
