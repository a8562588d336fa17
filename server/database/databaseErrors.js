import { Refusal } from "@drumside/domain/changes/Refusal.js";

const LOCK_NOT_AVAILABLE = "55P03";
// SQLSTATE classes: connection, resources, object state, operator intervention.
const UNAVAILABLE_CODE = /^(08|53|55|57|3D|E[A-Z_]+$)/;
// pg reports these connection failures without a code.
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Client .* not queryable)/;

const CONSTRAINT_MESSAGES = {
  users_roastery_email: "This e-mail address is already on your team",
  users_active_email: "This e-mail address cannot be added. Use another one.",
};

export function createBusyRefusal() {
  return new Refusal("busy", "The server is busy. Try again in a moment.", {
    status: 503,
  });
}

/** The Refusal that a database error stands for, or undefined for a defect. */
export function translateDatabaseError(error) {
  if (error.code === LOCK_NOT_AVAILABLE) return createBusyRefusal();
  if (error.constraint in CONSTRAINT_MESSAGES) {
    return new Refusal("duplicate", CONSTRAINT_MESSAGES[error.constraint]);
  }
  if (
    UNAVAILABLE_CODE.test(error.code) ||
    UNAVAILABLE_MESSAGE.test(error.message)
  ) {
    return new Refusal(
      "database_unavailable",
      "The server cannot reach its database. Try again in a moment.",
      { status: 503 },
    );
  }
  return undefined;
}
