import { hash, randomBytes } from "node:crypto";

export const createToken = () => randomBytes(32).toString("base64url");

export const hashSecret = (secret) => hash("sha256", secret);
