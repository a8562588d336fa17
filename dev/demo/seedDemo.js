import {
  addUser,
  createRoastery,
  deactivateUser,
} from "../../server/admin/accounts.js";
import { createWriter } from "../../server/changes/createWriter.js";
import { addBaggedStock } from "./bags.js";
import { addBlend } from "./blend.js";
import { addBuying } from "./buying.js";
import { addCatalog } from "./catalog.js";
import { DemoScript } from "./DemoScript.js";
import { addInteractions } from "./interactions.js";
import { addInvoices } from "./invoices.js";
import { addOrderChanges } from "./orderChanges.js";
import { addOrders } from "./orders.js";
import { DEMO_TEAM, EMPTY_ROASTERY_ADMIN, FORMER_EMPLOYEE } from "./people.js";
import { addQualityRecords } from "./quality.js";
import { addRoasts } from "./roasts.js";
import { addSalesHistory } from "./sales.js";
import { addShelfIncidents } from "./shelfIncidents.js";
import { addTodaysSale } from "./todaysSale.js";
import { addWholesaleWeek } from "./week.js";

async function createDemoRoastery(database) {
  const [owner, ...staff] = DEMO_TEAM;
  const settings = {
    name: "Northlight Roasters",
    currency: "EUR",
    timeZone: "Europe/Berlin",
  };
  const { roastery, admin } = await createRoastery(database, settings, owner);
  const usersByRole = { admin };
  for (const person of staff) {
    usersByRole[person.role] = await addUser(database, roastery.id, person);
  }
  await addUser(database, roastery.id, FORMER_EMPLOYEE);
  await deactivateUser(database, FORMER_EMPLOYEE.email);

  const script = new DemoScript(roastery, usersByRole);
  const catalog = addCatalog(script);
  const packedLines = [
    ...addOrders(script, catalog),
    ...addSalesHistory(script, catalog),
    ...addOrderChanges(script, catalog),
    ...addTodaysSale(script, catalog),
  ];
  addRoasts(script, catalog, packedLines);
  addShelfIncidents(script, catalog);
  addBaggedStock(script, catalog);
  addBlend(script, catalog);
  addWholesaleWeek(script, catalog);
  addBuying(script, catalog);
  addInteractions(script, catalog);
  addQualityRecords(script, catalog);
  await script.runSteps(createWriter(database));
  await addInvoices(database, script);
}

/** Adds the demo roastery and an empty one, unless they are there already. */
export async function seedDemo(database) {
  const users = await database.db
    .selectFrom("users")
    .select(["email", "isActive"])
    .execute();
  // The empty roastery comes last, so it marks a finished run.
  if (users.some(({ email }) => email === EMPTY_ROASTERY_ADMIN.email)) return;

  const isLeftOver = ({ email, isActive }) =>
    isActive && DEMO_TEAM.some((person) => person.email === email);
  for (const { email } of users.filter(isLeftOver)) {
    await deactivateUser(database, email);
  }

  await createDemoRoastery(database);
  const settings = {
    name: "First Crack Coffee",
    currency: "USD",
    timeZone: "America/Chicago",
  };
  await createRoastery(database, settings, EMPTY_ROASTERY_ADMIN);
}
