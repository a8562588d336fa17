import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import App from "./App.js";
import { startCrashReporter } from "./services/crashReports/startCrashReporter.js";
import { createPhoneServices } from "./services/phoneServices.js";

const services = {
  crashReporter: startCrashReporter(),
  ...createPhoneServices(Constants.expoConfig.extra.apiUrl),
};

registerRootComponent(() => <App services={services} />);
