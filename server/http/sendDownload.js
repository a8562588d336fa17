import path from "node:path";

const CONTENT_TYPES = {
  ".csv": "text/csv; charset=utf-8",
  ".pdf": "application/pdf",
  ".xml": "application/xml; charset=utf-8",
};

/** `content` is a string, a Buffer or a stream. */
export function sendDownload(reply, fileName, content) {
  // The name can hold a user's code, and becomes a path on the phone.
  const safeName = fileName.replace(/[^\w.-]+/g, "-");
  return reply
    .type(CONTENT_TYPES[path.extname(fileName)])
    .header("content-disposition", `attachment; filename="${safeName}"`)
    .send(content);
}
