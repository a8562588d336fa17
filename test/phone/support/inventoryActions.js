import { fillField, openTab, pressButton } from "./actions.js";

export function switchToPounds({ roastery: { id, records } }) {
  records.put("roasteries", {
    ...records.get("roasteries", id),
    weightUnit: "lb",
  });
}

export async function enterAdjustment(lot, amount) {
  await openTab(/Inventory/);
  await pressButton(new RegExp(lot.code));
  await pressButton("Adjust");
  await fillField("Amount", amount);
}

/** Leaves `phone` offline on the Inventory tab, with 5 kg of a 60 kg lot queued. */
export async function queueAdjustment(phone) {
  const lot = await phone.roastery.addLot({ onHandKg: "60" });
  await phone.openWorkspace();
  await phone.setOnline(false);
  await enterAdjustment(lot, "5");
  await pressButton("Save adjustment");
  await pressButton("Back");
  return lot;
}
