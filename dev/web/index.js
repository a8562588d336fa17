import "../../web/configureZod.js";
import { registerRootComponent } from "expo";
import BrowserApp from "../../web/BrowserApp.js";
import { createBrowserServices } from "../../web/browserServices.js";
import { standInServices } from "../standInServices.js";

const services = { ...createBrowserServices(), ...standInServices };

registerRootComponent(() => <BrowserApp services={services} />);
