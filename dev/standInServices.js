import DemoLogins from "./DemoLogins.js";

export const standInServices = {
  SignInFooter: DemoLogins,
  crashReporter: {
    reportError: (error) => console.error("Crash report:", error),
  },
};
