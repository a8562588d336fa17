import "./configureZod.js";
import { registerRootComponent } from "expo";
import BrowserApp from "./BrowserApp.js";
import { createBrowserServices } from "./browserServices.js";

const services = createBrowserServices();

registerRootComponent(() => <BrowserApp services={services} />);
