import { Parser } from "saxen";

const CHUNK_BYTES = 256 * 1024;

const removePrefix = (name) => name.slice(name.indexOf(":") + 1);

// saxen truncates a character reference above U+FFFF, such as an emoji's.
function decodeAstralReferences(text) {
  return text.replace(/&#(x[\da-f]+|\d+);/gi, (reference, digits) => {
    const codePoint = Number(`0${digits}`);
    return codePoint > 0xffff ? String.fromCodePoint(codePoint) : reference;
  });
}

/**
 * Streams XML through handlers, by element name without its prefix.
 * `onOpen[name](attributes, decodeEntities)` runs at the start tag, and
 * `onClose[name](text)` at the end tag with the text since the last start tag.
 * Scanning stops after a chunk if `isDone()` is true.
 */
export function scanXml(bytes, { onOpen = {}, onClose = {}, isDone }) {
  const parser = new Parser();
  let text = "";
  parser.on("openTag", (name, getAttributes, decodeEntities) => {
    text = "";
    onOpen[removePrefix(name)]?.(getAttributes(), decodeEntities);
  });
  parser.on(
    "text",
    (value, decodeEntities) =>
      (text += decodeEntities(decodeAstralReferences(value))),
  );
  parser.on("cdata", (value) => (text += value));
  parser.on("closeTag", (name) => onClose[removePrefix(name)]?.(text));

  const decoder = new TextDecoder("utf-8", { fatal: true });
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const chunk = bytes.subarray(start, start + CHUNK_BYTES);
    parser.write(decoder.decode(chunk, { stream: true }));
    if (isDone?.()) return;
  }
  parser.end();
}
