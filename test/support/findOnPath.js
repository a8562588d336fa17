import { existsSync } from "node:fs";
import path from "node:path";

export function findOnPath(executableName) {
  return process.env.PATH.split(path.delimiter)
    .map((directory) => path.join(directory, executableName))
    .find((candidate) => existsSync(candidate));
}
