import { CatalogScreen } from '../../screens/launcher/CatalogScreen';
import { DesignEditorScreen } from '../../screens/launcher/DesignEditorScreen';
import { DesignsScreen } from '../../screens/launcher/DesignsScreen';
import { EntryPauseScreen } from '../../screens/launcher/EntryPauseScreen';
import { LauncherEditorScreen } from '../../screens/launcher/LauncherEditorScreen';
import type { ScreenDefinitions } from '../ScreenDefinitions';

export const launcherScreens: ScreenDefinitions = {
  LauncherEditor: { getComponent: () => LauncherEditorScreen },
  Catalog: { getComponent: () => CatalogScreen },
  // On iOS 26 the back swipe can start anywhere on the screen, where it would compete with the sliders.
  DesignEditor: { getComponent: () => DesignEditorScreen, options: { fullScreenGestureEnabled: false } },
  Designs: { getComponent: () => DesignsScreen },
  EntryPause: { getComponent: () => EntryPauseScreen, options: { animation: 'fade', gestureEnabled: false } },
};
