import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { SITES } from '../../domain/social/sites';
import type { Platform } from '../../types/filters';
import { usePlatformClosure } from './usePlatformClosure';

interface OpenPlatformButtonProps {
  platform: Platform;
  onPress(): void;
}

export function OpenPlatformButton({ platform, onPress }: OpenPlatformButtonProps): ReactElement {
  const closure = usePlatformClosure(platform);
  return closure ? (
    <Button label={closure.statusText} variant="neutral" disabled onPress={onPress} />
  ) : (
    <Button label={`Open ${SITES[platform].name}`} onPress={onPress} />
  );
}
