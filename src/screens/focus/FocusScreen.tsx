import type { ReactElement } from 'react';
import { useClockSelector } from '../../hooks/useClockSelector';
import { selectFocusStatus } from '../../store/focus/selectors';
import { FocusCompletion } from './FocusCompletion';
import { FocusSetup } from './FocusSetup';
import { OpenSession } from './OpenSession';

export function FocusScreen(): ReactElement {
  const focus = useClockSelector(selectFocusStatus);
  switch (focus.status) {
    case 'idle':
      return <FocusSetup />;
    case 'completed':
      return <FocusCompletion session={focus.session} />;
    default:
      return <OpenSession session={focus.session} isBlocking={focus.isBlocking} />;
  }
}
