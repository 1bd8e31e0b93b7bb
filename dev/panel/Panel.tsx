import { useEffect, useReducer, type ReactElement } from 'react';
import type { Preview } from '../createPreview';
import { PhoneControls } from './PhoneControls';
import { PhoneReadout } from './PhoneReadout';

const REFRESH_INTERVAL_MS = 500;

export function Panel({ preview }: { preview: Preview }): ReactElement {
  const [, refresh] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const interval = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <>
      <h1>Quietline preview</h1>
      <p>The app runs on real SQLite. Everything that iOS would supply is simulated and set here.</p>
      <PhoneControls preview={preview} />
      <PhoneReadout preview={preview} />
    </>
  );
}
