import { constants } from "node:zlib";

// The default quality of 4 takes six times the CPU to save 15% of the bytes.
export const SYNC_COMPRESSION = {
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

// A smaller response fits TCP's initial window, so compressing it saves no time.
export const WRITE_COMPRESSION = { threshold: 8 * 1024 };
