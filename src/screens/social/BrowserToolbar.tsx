import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { COLORS, SIZES, SPACING, TONES } from '../../constants/theme';
import { isGoogleSignInHost } from '../../domain/social/siteUrls';
import { useAppSelector } from '../../hooks/useAppStore';

interface BrowserToolbarProps {
  host: string;
  /** False while a failure is shown in place of the page. */
  hasPage: boolean;
  canGoBack: boolean;
  onBack(): void;
  onOpenMessages?(): void;
}

function getWarning(host: string, isConnected: boolean): string | null {
  if (!isConnected) {
    return 'No connection';
  }
  return isGoogleSignInHost(host) ? 'Google may refuse sign-in here' : null;
}

export function BrowserToolbar({
  host,
  hasPage,
  canGoBack,
  onBack,
  onOpenMessages,
}: BrowserToolbarProps): ReactElement {
  const isConnected = useAppSelector(state => state.app.isConnected);
  const warning = getWarning(host, isConnected);

  return (
    <View style={styles.toolbar}>
      <IconButton label="Back" icon={ChevronLeft} size={26} disabled={!canGoBack} onPress={onBack} />
      <AppText
        variant="caption"
        align="center"
        maxScale={1.3}
        color={warning ? TONES.warning.text : undefined}
        style={styles.notice}
      >
        {hasPage && (warning ?? 'Direct links may bypass filters')}
      </AppText>
      <View style={styles.trailingSlot}>
        {onOpenMessages && <IconButton label="Messages" icon={Send} size={20} onPress={onOpenMessages} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.gapSmall,
    borderTopWidth: SIZES.border,
    borderTopColor: COLORS.cardBorder,
  },
  notice: { flex: 1 },
  trailingSlot: { width: SIZES.touchTarget },
});
