import MaskedView from '@react-native-masked-view/masked-view';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { COLORS } from '../../constants/theme';
import type { EdgeFadeProps } from '../NativeViews';

const GRADIENT_COLORS = [COLORS.screen, COLORS.transparent];

export function EdgeFade({ fadeHeight, children }: EdgeFadeProps): ReactElement {
  const mask = (
    <View style={styles.fill}>
      <View style={styles.opaqueArea} />
      <LinearGradient colors={GRADIENT_COLORS} style={{ height: fadeHeight }} />
    </View>
  );
  return (
    <MaskedView maskElement={mask} style={styles.fill}>
      {children}
    </MaskedView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  opaqueArea: { flex: 1, backgroundColor: COLORS.screen },
});
