import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { buildSignInMessage } from "../mail/messages.js";

/** Sends sign-in codes through `mailer` without delaying the response. */
export function createCodeDelivery(mailer, log) {
  const pendingDeliveries = new Set();

  return {
    async assertAvailable() {
      try {
        await mailer.verifyConnection();
      } catch (error) {
        log.error({ err: error }, "SMTP server is unavailable");
        const message =
          "We cannot send e-mail right now. Try again in a few minutes.";
        throw new Refusal("mail_unavailable", message, { status: 503 });
      }
    },

    startDelivery(email, code) {
      const delivery = mailer
        .sendMessage(buildSignInMessage(email, code))
        .catch((error) => log.error({ err: error }, "Code delivery failed"))
        .finally(() => pendingDeliveries.delete(delivery));
      pendingDeliveries.add(delivery);
    },

    waitForDeliveries: () => Promise.all(pendingDeliveries),
  };
}
