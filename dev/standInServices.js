import DemoLogins from "./DemoLogins.js";
import { createFixedLocation } from "./fixedLocation.js";

export const standInServices = {
  SignInFooter: DemoLogins,
  location: createFixedLocation(),
  crashReporter: {
    reportError: (error) => console.error("Crash report:", error),
  },
};
