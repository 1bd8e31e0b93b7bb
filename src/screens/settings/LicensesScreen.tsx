import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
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
const SECTIONS = CATALOG.sections.map(({ title, credits }) => ({ title, data: credits }));

function getParagraphs({ copyright, textIndex }: Credit): string[] {
  return `${copyright}\n${CATALOG.texts[textIndex]}`.trim().split('\n');
}

function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

export function LicensesScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const [openCredit, setOpenCredit] = useState<Credit | null>(null);

  return (
    <Screen header={<ScreenHeader title="Licences" />} scrolls={false}>
      <SectionList
        sections={SECTIONS}
        keyExtractor={credit => credit.name}
        initialNumToRender={18}
        stickySectionHeadersEnabled={false}
        indicatorStyle="white"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.section }]}
        ListHeaderComponent={<AppText>Quietline is built on these open projects.</AppText>}
        ItemSeparatorComponent={Divider}
        renderSectionHeader={({ section }) => (
          <AppText variant="overline" role="heading" style={styles.sectionTitle}>
            {section.title}
          </AppText>
        )}
        renderItem={({ item }) => (
          <ListRow title={item.name} subtitle={item.license} onPress={() => setOpenCredit(item)} />
        )}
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
  divider: { height: SIZES.border, backgroundColor: COLORS.cardBorder },
});
