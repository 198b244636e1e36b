import NetInfo from '@react-native-community/netinfo';
import type { WatchServer } from './types';

export const watchServer: WatchServer = (healthUrl, report) => {
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    useNativeReachability: false,
    reachabilityShortTimeout: 2_000,
    reachabilityLongTimeout: 60_000,
    // Listeners hear only of changes, and a failed request is not one to NetInfo.
    reachabilityTest: async ({ ok }) => {
      report(ok);
      return ok;
    },
  });
  const stop = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable === false) {
      report(false);
    }
  });
  return { recheck: () => NetInfo.refresh(), stop };
};
