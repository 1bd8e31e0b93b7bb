import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';

/** Keeps the bar visible from the start of a load. */
const MIN_PROGRESS = 0.08;

interface AddressBarProps {
  host: string;
  /** From 0 to 1; 1 hides the bar. */
  progress: number;
  onClose(): void;
  onReload(): void;
  onShowFilters(): void;
}

export function AddressBar({
  host,
  progress,
  onClose,
  onReload,
  onShowFilters,
}: AddressBarProps): ReactElement {
  const percent = Math.round(100 * Math.max(progress, MIN_PROGRESS));
  return (
    <View style={styles.bar}>
      <IconButton label="Close" icon={X} onPress={onClose} />
      <View style={styles.address}>
        {/* The end of a host says who owns it, so a long one loses its start. */}
        <AppText
          variant="row"
          align="center"
          numberOfLines={1}
          ellipsizeMode="head"
          maxScale={1.2}
          style={styles.host}
        >
          {host.replace(/^(www|m)\./, '')}
        </AppText>
        <IconButton label="Reload" icon={RotateCw} size={17} color={COLORS.textMuted} onPress={onReload} />
        {progress < 1 && (
          <View
            accessible
            role="progressbar"
            aria-label="Loading"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.progress, { width: `${percent}%` }]}
          />
        )}
      </View>
      <IconButton
        label="Filters"
        icon={SlidersHorizontal}
        size={20}
        color={COLORS.accentText}
        onPress={onShowFilters}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gapSmall,
    paddingHorizontal: SPACING.gapSmall,
    paddingTop: 2,
    paddingBottom: SPACING.gap,
    borderBottomWidth: SIZES.border,
    borderBottomColor: COLORS.cardBorder,
  },
  address: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SIZES.touchTarget,
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: COLORS.input,
  },
  host: { flex: 1 },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 2, backgroundColor: COLORS.accentText },
});
