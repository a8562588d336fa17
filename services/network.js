import NetInfo from "@react-native-community/netinfo";

/** Returns `subscribeToNetwork(onChange)`. A change is a hint to try again now. */
export function createNetworkMonitor(apiUrl) {
  // Without this, NetInfo polls a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });

  return function subscribeToNetwork(onChange) {
    let previous;
    return NetInfo.addEventListener(({ type, isConnected }) => {
      const current = `${type}:${isConnected}`;
      if (previous !== undefined && current !== previous) onChange();
      previous = current;
    });
  };
}
