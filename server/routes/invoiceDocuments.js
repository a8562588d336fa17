import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { getInvoiceEmail } from "@drumside/domain/invoicing/billingFields.js";
import { recordMail } from "@drumside/domain/invoicing/documentMail.js";
import { requireRecord } from "@drumside/domain/records/guards.js";
import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import { periodSchema } from "@drumside/domain/reports/period.js";
import { idSchema } from "@drumside/domain/values/schemas.js";
import { z } from "zod";
import { createSharedLimit } from "../auth/rateLimits.js";
import {
  buildDocumentMessage,
  buildStatementMessage,
} from "../invoicing/messages.js";
import { createRecordSource } from "../records/createRecordSource.js";

const MAX_MAILS_PER_WINDOW = 1500;

const PATHS_BY_KIND = { invoices: "/invoices", creditNotes: "/credit-notes" };

const FILE_TYPES = {
  pdf: { produces: "application/pdf", description: "a PDF" },
  xml: { produces: "application/xml", description: "EN 16931 in UBL" },
};

const paramsSchema = z.object({ id: idSchema });

const mailResultSchema = z.object({
  to: z.string(),
  error: z.string().nullable().describe("Why it was not sent, for the user"),
});

async function loadDocument(database, kind, { session, params }) {
  const { id } = parseInput(paramsSchema, params);
  const source = createRecordSource(database, session.roasteryId);
  await source.load(kind, [id]);
  return { source, document: requireRecord(source, kind, id) };
}

const parseStatementRequest = (params, period) => ({
  ...parseInput(paramsSchema, params),
  ...parseInput(periodSchema, period ?? {}),
});

const toAttachment = ({ fileName, content }) => ({
  filename: fileName,
  content,
});

/** Returns `(request, customer, buildMessage) => {to, error}`. Replies go to the user. */
function createCustomerMailer({ database, mailer }) {
  const limit = createSharedLimit(
    database.pool,
    "documents",
    MAX_MAILS_PER_WINDOW,
  );
  return async function mailCustomer({ session, log }, customer, buildMessage) {
    const to = getInvoiceEmail(customer);
    if (!to) {
      throw new Refusal("no_email", `${customer.name} has no e-mail address`);
    }
    await limit.consume(session.roasteryId);
    const source = createRecordSource(database, session.roasteryId);
    const [sender] = await source.load("users", [session.userId]);
    const message = { ...(await buildMessage()), to, replyTo: sender.email };
    try {
      await mailer.sendMessage(message);
      return { to, error: null };
    } catch (error) {
      log.error({ err: error }, "Document delivery failed");
      const reason = error.responseCode
        ? "The mail server refused it"
        : "The mail server could not be reached";
      return { to, error: reason };
    }
  };
}

function addDocumentRoutes(app, kind, context) {
  const { database, writer, heavyReader, mailCustomer } = context;
  const path = `${PATHS_BY_KIND[kind]}/:id`;
  const noun = RECORD_NOUNS[kind];
  for (const [extension, { produces, description }] of Object.entries(
    FILE_TYPES,
  )) {
    const config = {
      summary: `Download the ${noun} as ${description}`,
      params: paramsSchema,
      produces,
    };
    app.get(`${path}.${extension}`, { config }, ({ params }, reply) =>
      heavyReader.sendFile(reply, "readDocumentFile", {
        ...parseInput(paramsSchema, params),
        kind,
        extension,
      }),
    );
  }

  const config = {
    summary: `E-mail the ${noun} to its customer, and store how that went`,
    params: paramsSchema,
    response: mailResultSchema,
  };
  app.post(`${path}/mail`, { config }, async (request) => {
    const { source, document } = await loadDocument(database, kind, request);
    const [customer] = await source.load("customers", [document.customerId]);
    const result = await mailCustomer(request, customer, async () => ({
      ...buildDocumentMessage(kind, document),
      attachments: await Promise.all(
        Object.keys(FILE_TYPES).map((extension) =>
          heavyReader
            .runTask(request, "readDocumentFile", {
              kind,
              id: document.id,
              extension,
            })
            .then(toAttachment),
        ),
      ),
    }));
    await writer.runChanges(request.session, [
      { command: recordMail, fields: { kind, id: document.id, ...result } },
    ]);
    return result;
  });
}

function addStatementRoutes(app, { heavyReader, mailCustomer }) {
  const fileConfig = {
    summary: "Download a customer's statement for a period",
    params: paramsSchema,
    query: periodSchema,
    produces: "application/pdf",
  };
  app.get(
    "/customers/:id/statement.pdf",
    { config: fileConfig },
    ({ params, query }, reply) =>
      heavyReader.sendFile(
        reply,
        "readStatementFile",
        parseStatementRequest(params, query),
      ),
  );

  const mailConfig = {
    summary: "E-mail a customer their statement for a period",
    params: paramsSchema,
    body: periodSchema,
    response: mailResultSchema,
  };
  app.post(
    "/customers/:id/statement/mail",
    { config: mailConfig },
    async (request) => {
      const { statement, ...file } = await heavyReader.runTask(
        request,
        "readStatementFile",
        parseStatementRequest(request.params, request.body),
      );
      return mailCustomer(request, statement.customer, async () => ({
        ...buildStatementMessage(statement),
        attachments: [toAttachment(file)],
      }));
    },
  );
}

export async function registerInvoiceDocumentRoutes(app, dependencies) {
  const context = {
    ...dependencies,
    mailCustomer: createCustomerMailer(dependencies),
  };
  for (const kind of Object.keys(PATHS_BY_KIND)) {
    addDocumentRoutes(app, kind, context);
  }
  addStatementRoutes(app, context);
}
