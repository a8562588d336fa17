import { exportWebBuild } from "./exportWebBuild.js";

console.log("Building the browser app…");
console.log(`Built ${await exportWebBuild("web", process.argv.slice(2))}`);
