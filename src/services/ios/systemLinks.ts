import { Linking } from 'react-native';
import type { SystemLinks } from '../SystemLinks';

let hasDeliveredInitialUrl = false;

export const systemLinks: SystemLinks = {
  subscribeToUrls(listener) {
    if (!hasDeliveredInitialUrl) {
      hasDeliveredInitialUrl = true;
      Linking.getInitialURL().then(url => url && listener(url));
    }
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    return () => subscription.remove();
  },
  openExternalUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
