import nodemailer from "nodemailer";

const SMTP_TIMEOUT_MS = 8000;

/**
 * The delivery interface over SMTP: `verifyConnection()` rejects while nothing
 * can be delivered, and `sendMessage({to, subject, text})` delivers one message,
 * which may also have `replyTo` and `attachments` of `{filename, content}`.
 */
export function createSmtpMailer({ SMTP_URL, MAIL_FROM }) {
  const transport = nodemailer.createTransport(
    {
      url: SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: MAIL_FROM },
  );
  return {
    verifyConnection: () => transport.verify(),
    sendMessage: (message) => transport.sendMail(message),
  };
}
