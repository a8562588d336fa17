import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import App from "../../App.js";
import { createPhoneServices } from "../../services/phoneServices.js";
import { standInServices } from "../standInServices.js";

// The dev server runs on the computer that serves this bundle.
const { hostUri, extra } = Constants.expoConfig;
const { hostname } = new URL(`http://${hostUri}`);

const services = {
  ...createPhoneServices(`http://${hostname}:${extra.apiPort}`),
  ...standInServices,
};

registerRootComponent(() => <App services={services} />);
