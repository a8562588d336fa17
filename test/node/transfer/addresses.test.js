import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createTransferRoastery,
  listQuestionIds,
  parseTestFile,
} from "../../support/imports.js";
import { getSharedServer } from "../../support/sharedServer.js";

const server = await getSharedServer();

async function importAddress(headers, cells) {
  const roastery = await createTransferRoastery(server);
  await roastery.addCustomer({ code: "A", address: "Old Quay 1" });
  await roastery.importFile("customers", [`Code;${headers}`, `A;${cells}`]);
  const [{ address }] = await roastery.listRecords("customers");
  return address;
}

for (const [headers, cells, expected] of [
  [
    "Street;House no.;Postcode;City",
    "Hauptstraße;5;01067;Dresden",
    "Hauptstraße 5\n01067 Dresden",
  ],
  [
    "Address1;Address2;City;State;ZIP;Country",
    "5 Boston Rd;Unit 2;Boston;MA;02134;USA",
    "5 Boston Rd\nUnit 2\nBoston MA 02134\nUSA",
  ],
  [
    "Billing street;Billing city;Shipping street;Shipping city",
    "Box 1;Leeds;2 Quay;Hull",
    "2 Quay\nHull",
  ],
  ["Address;City", "Unit 2, 14 York Road;York", "Unit 2, 14 York Road\nYork"],
  ["Billing address;Shipping address", "1 High St;", "1 High St"],
  ["Address;City;Delivery address", "2 Low St;Bath;9 Dock Rd", "9 Dock Rd"],
  ["Address;City;Delivery address", "2 Low St;Bath;same", "2 Low St\nBath"],
  ["Delivery address;City", "2 Quay;Hull", "2 Quay\nHull"],
  ["Address;City", "2 Quay, Hull;Hull", "2 Quay, Hull"],
  ["POAddressLine1;SAAddressLine1", "Box 1;2 Quay", "2 Quay"],
  ["Address 1;Address 3;Address 4", "Mill;2 Quay;Hull", "Mill\n2 Quay\nHull"],
  ["Address;Suburb;State/Province", "2 Quay;Kew;VIC", "2 Quay\nKew VIC"],
  ["Address;Zip;Country Code", "2 Quay;'04101;US", "2 Quay\n04101\nUS"],
  ["Address;Country code", "2 Quay;+44", "2 Quay"],
  ["Address;Delivery address;City", "Box 1;2 Quay;Hull", "2 Quay\nHull"],
]) {
  test(`${cells} under ${headers} gives one address`, async () => {
    assert.equal(await importAddress(headers, cells), expected);
  });
}

test("a city alone does not replace a stored address", async () => {
  assert.equal(await importAddress("City", "Hull"), "Old Quay 1");
});

test("No. beside a street is asked about, as a code and as a house number", () => {
  const file = parseTestFile("customers", "Name,Street,No.\nAlba,Ringweg,12");
  assert.deepEqual(listQuestionIds(file), [
    "code.column",
    "houseNumber.column",
  ]);
});
