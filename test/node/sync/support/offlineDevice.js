import { adjustStock } from "@drumside/domain/inventory/adjustStock.js";
import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import { confirmOrder } from "@drumside/domain/orders/statusCommands.js";
import { openTestDevice } from "../../../support/testDevice.js";
import { createTestRoastery } from "../../../support/testRoastery.js";

export const withQuantity = (order, qty) => ({
  lines: [{ ...order.lines[0], qty }],
});

export function submitOnOrder(device, command, id, fields) {
  const base = device.getRecord("orders", id);
  return device.engine.submitChange(command, { id, ...fields }, { base });
}

/** An offline device whose roastery has one draft and one lot of 60 kg. */
export async function setUpOfflineDevice(server, context, deviceOptions) {
  const roastery = await createTestRoastery(server);
  const lot = await roastery.addLot({ onHandKg: "60" });
  const draft = await roastery.addDraft();
  const device = await openTestDevice(server, roastery.admin, {
    hasSocket: false,
    ...deviceOptions,
  });
  context.after(device.close);
  await device.setOnline(false);
  const createAdjustment = (deltaKg) => ({
    lotId: lot.id,
    deltaKg,
    reason: "sample",
  });
  return {
    roastery,
    lot,
    draft,
    device,
    adjustLot: (deltaKg, options) =>
      device.engine.submitChange(
        adjustStock,
        createAdjustment(deltaKg),
        options,
      ),
    adjustLotAsTeammate: (deltaKg) =>
      roastery.runCommand(adjustStock, createAdjustment(deltaKg)),
    editDraft: (qty) =>
      submitOnOrder(device, updateOrder, draft.id, withQuantity(draft, qty)),
    editDraftAsTeammate: (qty, baseVersion = 1) =>
      roastery.runCommand(updateOrder, {
        id: draft.id,
        baseVersion,
        ...withQuantity(draft, qty),
      }),
    getServerStock: async () =>
      (await roastery.getRecord("lots", lot.id)).onHandKg,
    getServerQuantity: async () =>
      (await roastery.getRecord("orders", draft.id)).lines[0].qty,
    listStates: () => device.engine.listOpenChanges().map(({ state }) => state),
  };
}

/** Queues an edit and a confirm, and lets a teammate's edit win. */
export async function setUpConflict(server, context) {
  const fixture = await setUpOfflineDevice(server, context);
  const { draft, device, editDraft, editDraftAsTeammate } = fixture;
  const edit = await editDraft(5);
  await submitOnOrder(device, confirmOrder, draft.id);
  await editDraftAsTeammate(9);
  await device.setOnline(true);
  return { ...fixture, edit };
}
