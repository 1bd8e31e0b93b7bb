import type { ReactElement } from 'react';
import { ListCard } from '../ListCard';
import { UnlockRow } from './UnlockRow';
import { useUnlockPhase } from './useUnlockPhase';

/** Tells the user about the change delay before they edit. Renders nothing while it is off. */
export function UnlockCard(): ReactElement | null {
  const phase = useUnlockPhase();
  return phase.status === 'off' ? null : (
    <ListCard>
      <UnlockRow phase={phase} />
    </ListCard>
  );
}
