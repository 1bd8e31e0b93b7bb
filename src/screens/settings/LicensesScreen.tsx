import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import generatedCatalog from '../../assets/licenses.generated.json';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import type { Credit, LicenseCatalog } from '../../types/licenses';

const CATALOG: LicenseCatalog = generatedCatalog;
/** A string is a section title. */
const ITEMS = CATALOG.sections.flatMap(({ title, credits }) => [title, ...credits]);

function getParagraphs({ copyright, textIndex }: Credit): string[] {
  return `${copyright}\n${CATALOG.texts[textIndex]}`.trim().split('\n');
}

export function LicensesScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const [openCredit, setOpenCredit] = useState<Credit | null>(null);

  const renderItem = ({ item }: { item: Credit | string }) =>
    typeof item === 'string' ? (
      <AppText variant="overline" role="heading" style={styles.sectionTitle}>
        {item}
      </AppText>
    ) : (
      <View style={styles.row}>
        <ListRow title={item.name} subtitle={item.license} onPress={() => setOpenCredit(item)} />
      </View>
    );

  return (
    <Screen header={<ScreenHeader title="Licences" />} scrolls={false}>
      <FlashList
        data={ITEMS}
        keyExtractor={item => (typeof item === 'string' ? `section:${item}` : item.name)}
        getItemType={item => typeof item}
        indicatorStyle="white"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.section }]}
        ListHeaderComponent={<AppText>Quietline is built on these open projects.</AppText>}
        renderItem={renderItem}
      />
      <Sheet isOpen={openCredit !== null} title={openCredit?.name ?? ''} onClose={() => setOpenCredit(null)}>
        {openCredit &&
          getParagraphs(openCredit).map((paragraph, index) => (
            <AppText key={index} variant="caption" color={COLORS.textMuted}>
              {paragraph}
            </AppText>
          ))}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  sectionTitle: { marginTop: SPACING.section },
  row: { borderBottomWidth: SIZES.border, borderBottomColor: COLORS.cardBorder },
});
