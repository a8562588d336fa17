import { Refusal } from "@drumside/domain/changes/Refusal.js";
import pg from "pg";

// Lock timeout and deadlock.
const BUSY_STATE = /^(55P03|40P01)$/;
// Connection, authorization, missing database, resources, operator
// intervention, I/O, read-only standby, idle timeout, connections disabled.
const UNAVAILABLE_STATE = /^(08|28|3D|53|57|58|25006|25P03|55000)/;
// Text too long, numeric or date overflow, unstorable character, index row size.
const UNSTORABLE_STATE = /^(22001|22003|22008|22021|22P02|22P05|54000)$/;

const NETWORK_CODE =
  /^E(CONN[A-Z]+|TIMEDOUT|PIPE|NOTFOUND|AI_AGAIN|ADDRNOTAVAIL|(HOST|NET)(UNREACH|DOWN))$/;
// pg reports these connection failures without a code.
const CONNECTION_MESSAGE =
  /^(Connection terminated|timeout exceeded|Client .* not queryable)/;

const CONSTRAINT_MESSAGES = {
  users_roastery_email: "This e-mail address is already on your team",
};

export function createBusyRefusal() {
  return new Refusal("busy", "The server is busy. Try again in a moment.", {
    status: 503,
  });
}

export function createUnavailableRefusal() {
  return new Refusal(
    "database_unavailable",
    "The server cannot reach its database. Try again in a moment.",
    { status: 503 },
  );
}

function translateSqlState({ code, constraint }) {
  if (BUSY_STATE.test(code)) return createBusyRefusal();
  if (UNAVAILABLE_STATE.test(code)) return createUnavailableRefusal();
  if (UNSTORABLE_STATE.test(code)) {
    const message = "A value in this change is too large or cannot be saved";
    return new Refusal("unstorable_value", message);
  }
  if (constraint in CONSTRAINT_MESSAGES) {
    return new Refusal("duplicate", CONSTRAINT_MESSAGES[constraint]);
  }
  return undefined;
}

/** The Refusal that a database error stands for, or undefined for a defect. */
export function translateDatabaseError(error) {
  if (error instanceof pg.DatabaseError) return translateSqlState(error);
  const isConnectionError =
    error.syscall === "connect" ||
    NETWORK_CODE.test(error.code) ||
    CONNECTION_MESSAGE.test(error.message);
  return isConnectionError ? createUnavailableRefusal() : undefined;
}
