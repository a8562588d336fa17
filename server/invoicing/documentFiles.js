// The layout and XML libraries are slow to load, so each is imported on first use.

/** Resolves to the `{filename, content}` of a document as "pdf" or "xml". */
export async function createDocumentFile(kind, document, extension) {
  const formatDocument =
    extension === "pdf"
      ? (await import("./renderDocument.js")).renderDocument
      : (await import("./formatUbl.js")).formatUbl;
  return {
    filename: `${document.number.replaceAll("/", "-")}.${extension}`,
    content: await formatDocument(kind, document),
  };
}

export async function createStatementFile(statement) {
  const { renderStatement } = await import("./renderStatement.js");
  const code = statement.customer.code.replace(/[^\w.-]+/g, "-");
  return {
    filename: `statement-${code}-${statement.period.to}.pdf`,
    content: await renderStatement(statement),
  };
}
