import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { PLATFORMS, SITES } from '../../domain/social/sites';
import type { Platform } from '../../types/filters';
import { Chip } from '../Chip';
import { Section } from '../Section';
import { PLATFORM_ICONS } from './platformIcons';

interface BlockedPlatformsFieldProps {
  platforms: Platform[];
  /** Receives the platforms in the order of the hub. */
  onChange(platforms: Platform[]): void;
}

/** Chooses the platforms that a rule or Focus closes in the Social tab. */
export function BlockedPlatformsField({ platforms, onChange }: BlockedPlatformsFieldProps): ReactElement {
  const handleToggle = (toggledPlatform: Platform) =>
    onChange(PLATFORMS.filter(platform => platforms.includes(platform) !== (platform === toggledPlatform)));

  return (
    <Section title="Also close in Social" footnote="These websites won’t open in Quietline either.">
      <View style={styles.chips}>
        {PLATFORMS.map(platform => (
          <Chip
            key={platform}
            label={SITES[platform].name}
            accessibilityLabel={`Close ${SITES[platform].name} in Social`}
            role="checkbox"
            icon={PLATFORM_ICONS[platform]}
            isSelected={platforms.includes(platform)}
            onPress={() => handleToggle(platform)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap },
});
