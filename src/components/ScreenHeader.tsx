import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const DISMISS_BUTTONS = {
  back: { label: 'Back', icon: ChevronLeft },
  collapse: { label: 'Close', icon: ChevronDown },
  close: { label: 'Close', icon: X },
};

interface ScreenHeaderProps {
  title?: string;
  dismissKind?: keyof typeof DISMISS_BUTTONS;
  /** One `TextButton` or `IconButton` at the trailing edge. */
  action?: ReactNode;
  /** Replaces going back. */
  onDismiss?(): void;
}

export function ScreenHeader({
  title,
  dismissKind = 'back',
  action,
  onDismiss,
}: ScreenHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  // A second tap can arrive while the screen slides away, and would close the screen under it too.
  const handleBack = () => navigation.isFocused() && navigation.goBack();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          {...DISMISS_BUTTONS[dismissKind]}
          size={26}
          style={styles.dismiss}
          onPress={onDismiss ?? handleBack}
        />
      </View>
      {title ? (
        <AppText variant="barTitle" role="heading" numberOfLines={1} maxScale={1.3} style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <View style={[styles.side, styles.trailingSide]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
  },
  side: { flex: 1, minWidth: SIZES.touchTarget },
  trailingSide: { alignItems: 'flex-end' },
  dismiss: { marginLeft: -14 },
  title: { flexShrink: 1 },
});
