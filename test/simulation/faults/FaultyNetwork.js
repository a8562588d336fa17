import { once } from "node:events";
import { createServer, request as createRequest } from "node:http";
import { buffer as readBuffer, text as readText } from "node:stream/consumers";
import { gunzipSync } from "node:zlib";
import { SERVER_INDEXES } from "../ServerCluster.js";
import { REQUEST_FAULTS } from "./requestFaults.js";

const MAX_DELAY_MS = 150;

const LOGIN_PAGE = { status: 200, type: "text/html", body: "<h1>Wi-Fi</h1>" };
const BAD_GATEWAY = { status: 502, type: "text/html", body: "<h1>502</h1>" };

/**
 * One device's network: a loopback HTTP proxy in front of both servers. `mode`
 * is "online", "offline" or "loginPage".
 */
export class FaultyNetwork {
  mode = "online";
  faultProbability = 0.06;
  #simulation;
  #random;
  #backgroundTasks = [];
  #previousResponses = new Map();
  #proxy = createServer((request, response) => this.#answer(request, response));

  constructor(simulation, random) {
    this.#simulation = simulation;
    this.#random = random;
  }

  async start() {
    await once(this.#proxy.listen(0, "127.0.0.1"), "listening");
    this.url = `http://127.0.0.1:${this.#proxy.address().port}`;
  }

  async stopFaults() {
    this.faultProbability = 0;
    await Promise.all(this.#backgroundTasks);
  }

  close() {
    this.#proxy.close();
    this.#proxy.closeAllConnections();
  }

  pickServer() {
    const index = this.#random.pickItem(SERVER_INDEXES);
    return { index, url: this.#simulation.cluster.getServerUrl(index) };
  }

  /** Usually undefined; otherwise one of the functions in `faults`. */
  pickFault(faults) {
    if (!this.#random.drawBoolean(this.faultProbability)) return undefined;
    const name = this.#random.pickItem(Object.keys(faults));
    this.#simulation.faultCounts.increment(name);
    return faults[name];
  }

  drawDelayMs() {
    return this.#random.drawInteger(1, MAX_DELAY_MS);
  }

  async #answer(request, response) {
    const result = await this.#route(request, await readText(request));
    if (result) {
      response.writeHead(result.status, { "content-type": result.type });
      response.end(result.body);
    } else response.destroy();
  }

  #route(request, body) {
    if (this.mode === "offline") return undefined;
    if (this.mode === "loginPage") return LOGIN_PAGE;

    const responseKey = `${request.method} ${request.headers.authorization}`;
    const forward = async () => {
      const result = await this.#forward(request, body).catch(
        () => BAD_GATEWAY,
      );
      this.#previousResponses.set(responseKey, result);
      return result;
    };
    const injectFault = this.pickFault(REQUEST_FAULTS) ?? forward;
    return injectFault({
      forward,
      delayMs: this.drawDelayMs(),
      previousResponse: this.#previousResponses.get(responseKey),
      runInBackground: (task) => this.#backgroundTasks.push(task),
    });
  }

  async #forward({ method, url: path, headers }, requestBody) {
    const { cluster, violations } = this.#simulation;
    const { index, url } = this.pickServer();
    if (!url) return BAD_GATEWAY;
    if (requestBody.includes("clientId")) cluster.emit("write", index);

    const options = {
      method,
      headers: { ...headers, "accept-encoding": "identity" },
    };
    const response = await new Promise((resolve, reject) => {
      createRequest(url + path, options, resolve)
        .on("error", reject)
        .end(requestBody);
    });
    // The parts of a snapshot are always gzipped.
    const isGzipped = response.headers["content-encoding"] === "gzip";
    const bytes = await readBuffer(response);
    const body = String(isGzipped ? gunzipSync(bytes) : bytes);
    if (body.includes('"code":"internal_error"')) {
      violations.defects.push(`${method} ${path} answered internal_error`);
    }
    const type = response.headers["content-type"];
    return { status: response.statusCode, type, body };
  }
}
