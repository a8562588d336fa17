import { createPageSerializer } from "./createPageSerializer.js";
import { readPage } from "./readPage.js";

/** A heavy read whose `content` is the JSON of `readPage`, for the one user of `request`. */
export async function readPageFile(database, roasteryId, request) {
  const page = await readPage(database, { ...request, roasteryId });
  return { content: createPageSerializer(page)(request.userIds[0]) };
}
