import 'expo';
import { createRoot } from 'react-dom/client';
import { createPreview, type Preview } from './createPreview';
import { loadFonts } from './loadFonts';
import { Panel } from './panel/Panel';

declare global {
  interface Window {
    preview: Preview;
  }
}

const SECOND_TAB_MESSAGE =
  'The preview is open in another tab, and its database allows only one. Close that tab to continue here.';

async function startPreview(phoneElement: HTMLElement, panelElement: HTMLElement): Promise<void> {
  await loadFonts();
  const preview = createPreview(phoneElement);
  // `?closed` starts with the app not running, so that a test can prepare the phone first.
  if (!new URLSearchParams(location.search).has('closed')) {
    preview.openApp();
  }
  createRoot(panelElement).render(<Panel preview={preview} />);
  window.preview = preview;
}

const phoneElement = document.getElementById('root')!;
const panelElement = document.getElementById('panel')!;

panelElement.textContent = SECOND_TAB_MESSAGE;
navigator.locks.request('quietline-preview', async () => {
  panelElement.textContent = '';
  await startPreview(phoneElement, panelElement);
  // The lock is held until the tab closes.
  await new Promise(() => {});
});
