const POSITION = { latitude: 53.6, longitude: 10 };

/** A location service that grants permission on request and never moves. */
export function createFixedLocation() {
  let permission = "undetermined";
  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = "granted";
      return permission;
    },
    getCoarsePosition: async () =>
      permission === "granted" ? POSITION : undefined,
  };
}
