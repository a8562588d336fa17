import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { Mutex } from "async-mutex";

const mutex = new Mutex();
let worker = null;

/** Resolves to a Buffer. Layout is synchronous, and would hold up every other request. */
function renderInWorker(name, ...args) {
  return mutex.runExclusive(async () => {
    worker ??= new Worker(new URL("./documentWorker.js", import.meta.url));
    worker.ref();
    worker.postMessage({ name, args });
    try {
      const [content] = await once(worker, "message");
      worker.unref();
      return Buffer.from(content);
    } catch (error) {
      // The error has ended the thread.
      worker = null;
      throw error;
    }
  });
}

/** Resolves to the `{filename, content}` of a document as "pdf" or "xml". */
export async function createDocumentFile(kind, document, extension) {
  return {
    filename: `${document.number.replaceAll("/", "-")}.${extension}`,
    content: await renderInWorker(extension, kind, document),
  };
}

export async function createStatementFile(statement) {
  const code = statement.customer.code.replace(/[^\w.-]+/g, "-");
  return {
    filename: `statement-${code}-${statement.period.to}.pdf`,
    content: await renderInWorker("statement", statement),
  };
}
