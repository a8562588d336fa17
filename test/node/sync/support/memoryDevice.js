import { randomUUID } from "node:crypto";
import { openSyncEngine } from "../../../../sync/openSyncEngine.js";
import { createMemoryApi } from "../../../support/memoryApi.js";
import { createMemoryStorage } from "../../../support/memoryStorage.js";

/** A synced device of an in-memory roastery's admin. `clockOffsetMs` is its clock's error. */
export async function openMemoryDevice(context, roastery) {
  const backend = createMemoryApi(roastery);
  const { admin } = roastery;
  const api = backend.createApi({ tokens: backend.createTokens(admin) });
  const now = () => Date.now() + device.clockOffsetMs;
  const device = {
    api,
    clockOffsetMs: 0,
    async setOnline(isOnline) {
      await backend.setOnline(isOnline);
      await device.engine.reconnect();
    },
    /** Submits a change about the record that the device shows. */
    submit(command, fields) {
      const base = device.engine.getRecords().get(command.entity, fields.id);
      return device.engine.submitChange(command, fields, { base });
    },
    listErrorCodes: () =>
      device.engine.listOpenChanges().map(({ errorCode }) => errorCode),
  };
  device.engine = await openSyncEngine({
    identity: { apiUrl: "memory", roasteryId: roastery.id, userId: admin.id },
    api,
    storage: createMemoryStorage(),
    createId: randomUUID,
    clock: { now, setTimeout, clearTimeout },
  });
  context.after(() => device.engine.close());
  await device.engine.synchronize();
  return device;
}
