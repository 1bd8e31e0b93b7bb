import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SPACING } from '../../constants/theme';
import { SITES } from '../../domain/social/sites';
import { useAppSelector } from '../../hooks/useAppStore';
import type { Platform } from '../../types/filters';
import type { PageFailure } from './usePageStatus';

const STATES = {
  offline: {
    icon: WifiOff,
    title: 'No connection',
    message: 'It will load once you’re back online.',
  },
  loadFailed: {
    icon: CloudOff,
    title: 'This page didn’t load',
    message: 'The website didn’t answer. Check your connection, then try again.',
  },
  terminated: {
    icon: TriangleAlert,
    title: 'This page stopped',
    message: 'iOS closed it, most likely to free memory.',
  },
};

interface PageFailureViewProps {
  platform: Platform;
  failure: PageFailure;
  onRetry(): void;
  onOpenHome?(): void;
}

export function PageFailureView({
  platform,
  failure,
  onRetry,
  onOpenHome,
}: PageFailureViewProps): ReactElement {
  const isConnected = useAppSelector(state => state.app.isConnected);
  const isOffline = failure === 'loadFailed' && !isConnected;
  return (
    <ScrollView indicatorStyle="white" contentContainerStyle={styles.content}>
      <EmptyState {...STATES[isOffline ? 'offline' : failure]}>
        <Button label="Try again" onPress={onRetry} />
        {onOpenHome && !isOffline && (
          <Button label={`Back to ${SITES[platform].name}`} variant="neutral" onPress={onOpenHome} />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
});
