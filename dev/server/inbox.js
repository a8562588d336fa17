import { EventEmitter, once } from "node:events";
import { SMTPServer } from "smtp-server";

const DELIVERY_TIMEOUT_MS = 15_000;

/** A loopback SMTP server that keeps the messages it receives. */
export async function startInbox({ port = 0, onMessage = () => {} } = {}) {
  const messages = [];
  const unreadByRecipient = new Map();
  const deliveries = new EventEmitter().setMaxListeners(0);

  async function receiveMessage(stream, { envelope }) {
    // It is slow to load, and most test files send no mail.
    const { simpleParser } = await import("mailparser");
    const { subject, text, attachments } = await simpleParser(stream);
    const to = envelope.rcptTo[0].address;
    const code = text.match(/\b\d{6}\b/)?.[0];
    const message = { to, subject, text, code, attachments };
    messages.push(message);
    unreadByRecipient.set(to, message);
    deliveries.emit(to);
    onMessage(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      receiveMessage(stream, session).then(() => callback(), callback);
    },
  });
  // A sender that is killed mid-message resets its connection.
  smtpServer.on("error", () => {});
  await once(smtpServer.listen(port, "127.0.0.1"), "listening");

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    messages,

    /** Resolves to the recipient's newest unread message, waiting if needed. */
    async takeMessage(recipient) {
      if (!unreadByRecipient.has(recipient)) {
        await once(deliveries, recipient, {
          signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
        });
      }
      const message = unreadByRecipient.get(recipient);
      unreadByRecipient.delete(recipient);
      return message;
    },

    markRead: (recipient) => unreadByRecipient.delete(recipient),

    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
