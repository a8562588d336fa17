import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildEmailUrl,
  buildPhoneUrl,
} from "@drumside/domain/customers/contactLinks.js";
import { searchCustomers } from "@drumside/domain/customers/customer.js";

for (const [phone, expected] of [
  ["+49 40 66969 101", "tel:+494066969101"],
  ["+49 (0)40 66969-101", "tel:+494066969101"],
  ["(+45) 20 12 34 56", "tel:+4520123456"],
  ["040 / 66969.101", "tel:04066969101"],
  ["(312) 555-0142 ext. 12", "tel:3125550142"],
  ["Bar: 555 0142, office: 555 0143", "tel:5550142"],
  ["ask at the bar", null],
]) {
  test(`the phone text "${phone}" links to ${expected}`, () => {
    assert.equal(buildPhoneUrl(phone), expected);
  });
}

test("an e-mail address cannot add parameters to its link", () => {
  assert.equal(
    buildEmailUrl("a+b?subject=c@cafe.test"),
    "mailto:a%2Bb%3Fsubject%3Dc@cafe.test",
  );
});

const NAMES_BY_QUERY = {
  "cafe olmuhle": "Café Ölmühle",
  lodz: "Łódź",
  soren: "Søren",
};

for (const [query, name] of Object.entries(NAMES_BY_QUERY)) {
  test(`the search "${query}" finds ${name}`, () => {
    const customers = Object.values(NAMES_BY_QUERY).map((text) => ({
      name: text,
    }));
    assert.deepEqual(searchCustomers(customers, query), [{ name }]);
  });
}
