import NetInfo from '@react-native-community/netinfo';
import type {Network} from '../types/services';

export function createNetworkService(): Network {
  // By default NetInfo tests the connection by calling a Google address.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    watch(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({isConnected}) => {
        // Null means not known yet, which is no reason to hold back a sync.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
