import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import type { IconComponent } from '../../types/icon';

interface ActionTileProps {
  title: string;
  detail: string;
  icon: IconComponent;
  isPrimary?: boolean;
  onPress(): void;
}

export function ActionTile({ title, detail, icon: Icon, isPrimary, onPress }: ActionTileProps): ReactElement {
  const color = isPrimary ? COLORS.onAccent : COLORS.text;
  return (
    <Touchable
      label={title}
      accessibilityHint={detail}
      style={[styles.tile, isPrimary && styles.primaryTile]}
      onPress={onPress}
    >
      <Icon size={24} color={color} strokeWidth={1.75} />
      <AppText variant="barTitle" color={color} maxScale={1.6} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color={isPrimary ? COLORS.onAccent : COLORS.textFaint} maxScale={1.6}>
        {detail}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    padding: SPACING.card,
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: COLORS.cardBorder,
    backgroundColor: COLORS.card,
  },
  primaryTile: { borderColor: COLORS.accent, backgroundColor: COLORS.accent },
  title: { marginTop: 12 },
});
