import Lock from 'lucide-react-native/icons/lock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { PLATFORM_ICONS } from '../../components/social/platformIcons';
import { Touchable } from '../../components/Touchable';
import { COLORS, SPACING, TONES } from '../../constants/theme';
import { SITES } from '../../domain/social/sites';
import { getEnabledFilterKeys } from '../../domain/social/socialSettings';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsLargeText } from '../../hooks/useFontScale';
import { selectIsFilterFailing, selectPlatformSettings } from '../../store/social/selectors';
import type { RootState } from '../../store/types';
import type { Platform } from '../../types/filters';
import { formatCount } from '../../utils/formatCount';
import { usePlatformClosure } from './usePlatformClosure';

interface PlatformTileProps {
  platform: Platform;
  onOpen(): void;
  onShowFilters(): void;
}

function selectFailingFilterCount(state: RootState, platform: Platform): number {
  const filterKeys = getEnabledFilterKeys(selectPlatformSettings(state, platform));
  return filterKeys.filter(filterKey => selectIsFilterFailing(state, platform, filterKey)).length;
}

function useTileStatus(platform: Platform): { text: string; color?: string; isClosed?: boolean } {
  const closure = usePlatformClosure(platform);
  const settings = useAppSelector(state => selectPlatformSettings(state, platform));
  const failingCount = useAppSelector(state => selectFailingFilterCount(state, platform));
  if (closure) {
    return { text: closure.statusText, color: TONES.success.text, isClosed: true };
  }
  if (failingCount > 0) {
    return { text: `${formatCount(failingCount, 'filter')} may not work`, color: TONES.warning.text };
  }
  const filterCount = getEnabledFilterKeys(settings).length;
  const filtersText = filterCount > 0 ? `${formatCount(filterCount, 'filter')} on` : 'Filters off';
  return { text: settings.launchDelaySeconds > 0 ? `${filtersText} · pause` : filtersText };
}

export function PlatformTile({ platform, onOpen, onShowFilters }: PlatformTileProps): ReactElement {
  const { name } = SITES[platform];
  const status = useTileStatus(platform);
  const isLargeText = useIsLargeText();

  return (
    <Card style={[styles.tile, isLargeText && styles.wideTile, status.isClosed && styles.closedTile]}>
      <Touchable
        label={`${name} website`}
        accessibilityHint={status.text}
        style={styles.content}
        onPress={onOpen}
      >
        <IconTile
          icon={status.isClosed ? Lock : PLATFORM_ICONS[platform]}
          color={status.isClosed ? status.color : undefined}
        />
        <View style={styles.texts}>
          <AppText variant="button" maxScale={2} color={status.isClosed ? COLORS.textMuted : undefined}>
            {name}
          </AppText>
          <AppText variant="caption" color={status.color}>
            {status.text}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        label={`${name} filters`}
        icon={SlidersHorizontal}
        size={18}
        color={COLORS.textMuted}
        style={styles.filtersButton}
        onPress={onShowFilters}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', padding: 0 },
  wideTile: { flexBasis: '100%' },
  closedTile: { backgroundColor: COLORS.screen },
  content: { flexGrow: 1, gap: 12, padding: SPACING.card, paddingRight: SPACING.gap },
  texts: { gap: 2 },
  filtersButton: { position: 'absolute', top: 12, right: 4 },
});
