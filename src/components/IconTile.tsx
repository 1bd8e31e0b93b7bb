import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../constants/theme';
import type { IconComponent } from '../types/icon';

interface IconTileProps {
  icon: IconComponent;
  color?: string;
}

export function IconTile({ icon: Icon, color = COLORS.textSecondary }: IconTileProps): ReactElement {
  return (
    <View style={styles.tile}>
      <Icon size={18} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
    backgroundColor: COLORS.chip,
  },
});
