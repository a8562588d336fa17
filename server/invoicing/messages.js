import { DOCUMENT_TITLES } from "@drumside/domain/invoicing/documentText.js";
import { createDocumentDateFormat } from "@drumside/domain/values/createFormat.js";
import { collapseWhitespace } from "../mail/messages.js";
import { createMoneyFormat } from "./createMoneyFormat.js";

/** Names are users' text, so their line breaks must not start new paragraphs. */
function buildMessage({ seller, buyer }, title, summary) {
  return {
    subject: collapseWhitespace(`${title} from ${seller.legalName}`),
    text: [`Hello ${buyer.legalName},`, summary, seller.legalName]
      .map(collapseWhitespace)
      .join("\n\n"),
  };
}

export function buildDocumentMessage(kind, document) {
  const title = `${DOCUMENT_TITLES[kind]} ${document.number}`;
  const total = createMoneyFormat(document)(document.grossTotal);
  const detail =
    kind === "invoices"
      ? `It is due on ${createDocumentDateFormat(document)(document.dueDate)}.`
      : `It counts against invoice ${document.invoiceNumber}.`;
  const summary = `${title} for ${total} is attached. ${detail}`;
  return buildMessage(document, title, summary);
}

export function buildStatementMessage(statement) {
  const date = createDocumentDateFormat(statement)(statement.period.to);
  const balance = createMoneyFormat(statement)(statement.closingBalance);
  const summary = `Your statement to ${date} is attached. The balance is ${balance}.`;
  return buildMessage(statement, "Statement", summary);
}
