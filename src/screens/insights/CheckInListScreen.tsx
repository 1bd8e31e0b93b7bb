import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { COLORS, SPACING } from '../../constants/theme';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import { queryCheckIns } from '../../store/insights/queries';
import { CheckInRow } from './CheckInRow';
import { QueryFailure } from './QueryFailure';
import { useInsightsQuery } from './useInsightsQuery';

const PAGE_SIZE = 30;

export function CheckInListScreen({ navigation }: ScreenProps<'CheckInList'>): ReactElement {
  const today = useToday();
  const insets = useSafeAreaInsets();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const { data: checkIns = [], hasFailed, retry } = useInsightsQuery(queryCheckIns, maxCount);
  const addButton = (
    <IconButton
      label="Add check-in"
      icon={Plus}
      color={COLORS.accentText}
      style={styles.addButton}
      onPress={() => navigation.navigate('CheckIn')}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Check-ins" action={addButton} />} scrolls={false}>
      <FlashList
        data={checkIns}
        keyExtractor={checkIn => checkIn.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ListCard>
              <CheckInRow checkIn={item} today={today} />
            </ListCard>
          </View>
        )}
        ListFooterComponent={hasFailed ? <QueryFailure subject="Your check-ins" onRetry={retry} /> : null}
        // Otherwise a check-in added at the top would land above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        indicatorStyle="white"
        contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + SPACING.gapLarge }}
        onEndReached={() => setMaxCount(checkIns.length + PAGE_SIZE)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: { marginRight: -SPACING.gapLarge },
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  item: { paddingBottom: SPACING.gapLarge },
});
