import AppWindow from 'lucide-react-native/icons/app-window';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { COLORS, RADII } from '../../src/constants/theme';
import type { TokenLabelProps } from '../../src/services/NativeViews';
import { getTokenName } from '../../test/fakes/screenTime/fakeTokens';

export function TokenLabel({ token, kind, style }: TokenLabelProps): ReactElement {
  const Icon = kind === 'application' ? AppWindow : LayoutGrid;
  return (
    <View style={[styles.row, style]}>
      <View style={styles.icon}>
        <Icon size={16} color={COLORS.textSecondary} />
      </View>
      <AppText variant="row" maxScale={1.5} numberOfLines={1}>
        {getTokenName(token)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  icon: { padding: 6, borderRadius: RADII.segment, backgroundColor: COLORS.inputBorder },
});
