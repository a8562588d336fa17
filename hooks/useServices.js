import { createContext, use } from "react";

export const ServicesContext = createContext(null);

/** The platform services that the entry point handed to App. */
export function useServices() {
  return use(ServicesContext);
}
