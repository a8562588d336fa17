import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import App from "./App.js";
import FatalErrorBoundary from "./services/crashReports/FatalErrorBoundary.js";
import { startCrashReporter } from "./services/crashReports/startCrashReporter.js";
import { createPhoneServices } from "./services/phoneServices.js";

const services = {
  crashReporter: startCrashReporter(),
  ...createPhoneServices(Constants.expoConfig.extra.apiUrl),
};

registerRootComponent(() => (
  <FatalErrorBoundary>
    <App services={services} />
  </FatalErrorBoundary>
));
