import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { PLATFORM_ICONS } from '../../components/social/platformIcons';
import { SITES } from '../../domain/social/sites';
import type { Platform } from '../../types/filters';
import { usePlatformClosure } from './usePlatformClosure';

interface MessagesChipProps {
  platform: Platform;
  onOpen(url: string): void;
}

/** Renders nothing for a platform without messages. */
export function MessagesChip({ platform, onOpen }: MessagesChipProps): ReactElement | null {
  const { name, messagesUrl } = SITES[platform];
  const closure = usePlatformClosure(platform);
  return messagesUrl ? (
    <Chip
      label={name}
      accessibilityLabel={`${name} messages`}
      icon={closure ? Lock : PLATFORM_ICONS[platform]}
      onPress={() => onOpen(messagesUrl)}
    />
  ) : null;
}
