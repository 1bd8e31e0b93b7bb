import AppWindow from 'lucide-react-native/icons/app-window';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { IconTile } from '../../src/components/IconTile';
import type { TokenLabelProps } from '../../src/services/NativeViews';
import { getTokenName } from '../../test/fakes/screenTime/fakeTokens';

export function TokenLabel({ token, kind, style }: TokenLabelProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <IconTile icon={kind === 'application' ? AppWindow : LayoutGrid} />
      <AppText variant="row" maxScale={1.5} numberOfLines={1}>
        {getTokenName(token)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
