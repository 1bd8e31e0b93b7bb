import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { Section } from '../../components/Section';
import { TabScreen } from '../../components/TabScreen';
import { SPACING } from '../../constants/theme';
import { PLATFORMS } from '../../domain/social/sites';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import type { Platform } from '../../types/filters';
import { FilterSheet } from './FilterSheet';
import { MessagesChip } from './MessagesChip';
import { OpenPlatformButton } from './OpenPlatformButton';
import { PlatformTile } from './PlatformTile';

export function SocialScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isConnected = useAppSelector(state => state.app.isConnected);
  const [sheet, setSheet] = useState<{ platform: Platform; isOpen: boolean }>({
    platform: 'instagram',
    isOpen: false,
  });

  const closeSheet = () => setSheet({ ...sheet, isOpen: false });

  const handleOpen = (platform: Platform, url?: string) => {
    closeSheet();
    navigation.navigate('Browser', { platform, url });
  };

  return (
    <TabScreen>
      <PageTitle title="Social" subtitle="The people, without the feed." />
      {!isConnected && (
        <Notice
          tone="warning"
          icon={WifiOff}
          title="No connection"
          message="These open once you’re online."
        />
      )}
      <View style={styles.grid}>
        {PLATFORMS.map(platform => (
          <PlatformTile
            key={platform}
            platform={platform}
            onOpen={() => handleOpen(platform)}
            onShowFilters={() => setSheet({ platform, isOpen: true })}
          />
        ))}
      </View>
      <Section title="Straight to messages">
        <View style={styles.chips}>
          {PLATFORMS.map(platform => (
            <MessagesChip key={platform} platform={platform} onOpen={url => handleOpen(platform, url)} />
          ))}
        </View>
      </Section>
      <FilterSheet {...sheet} onClose={closeSheet}>
        <OpenPlatformButton platform={sheet.platform} onPress={() => handleOpen(sheet.platform)} />
      </FilterSheet>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gapLarge },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap },
});
