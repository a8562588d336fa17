import { runShard } from "./runShard.js";

await runShard(1);
