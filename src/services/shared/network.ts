import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../NetworkStatus';

export const network: NetworkStatus = {
  subscribe(listener) {
    // By default NetInfo polls a Google address to test reachability. Only `isConnected` is needed.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(state => listener(state.isConnected !== false));
  },
};
