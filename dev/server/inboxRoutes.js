const MAX_LISTED_MESSAGES = 50;

/** Shows the local inbox as a page, and hands codes to the demo logins. */
export async function registerInboxRoutes(app, { inbox }) {
  app.get("/dev/inbox", async (request, reply) => {
    const messages = inbox.messages
      .slice(-MAX_LISTED_MESSAGES)
      .reverse()
      .map(
        ({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`,
      );
    reply.header("refresh", "3");
    return messages.join(`\n${"─".repeat(60)}\n`) || "No mail yet.";
  });

  app.get("/dev/inbox/:email/unread", ({ params }) =>
    inbox.takeMessage(params.email),
  );

  app.delete("/dev/inbox/:email/unread", async ({ params }) =>
    inbox.markRead(params.email),
  );
}
