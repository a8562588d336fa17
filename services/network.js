import NetInfo from "@react-native-community/netinfo";

function hasNetworkChanged(previous, current) {
  // After a Wi-Fi login page or a router's outage, nothing else differs.
  const isReachableAgain =
    previous.isInternetReachable === false && current.isInternetReachable;
  return (
    isReachableAgain ||
    previous.type !== current.type ||
    previous.isConnected !== current.isConnected
  );
}

/** Returns `subscribeToNetwork(onChange)`. A change is a hint to try again now. */
export function createNetworkMonitor(apiUrl) {
  // Without this, NetInfo polls a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });

  return function subscribeToNetwork(onChange) {
    let previous;
    return NetInfo.addEventListener((current) => {
      if (previous && hasNetworkChanged(previous, current)) onChange();
      previous = current;
    });
  };
}
