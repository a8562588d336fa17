import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import {
  MAX_IMPORT_ROWS,
  MAX_UNPACKED_BYTES,
} from "@drumside/domain/transfer/importLimits.js";
import { zipSync } from "fflate";
import writeWorkbook from "write-excel-file/node";
import { formatTemplate } from "../../../server/import/formatTemplate.js";
import {
  IMPORT_DEFINITIONS,
  IMPORT_KINDS,
} from "../../../server/import/kinds/index.js";
import { createHeaderMatcher } from "../../../server/import/table/headerNames.js";
import { listQuestionIds, parseTestFile } from "../../support/imports.js";

const HEADERS = ["code", "origin", "arrivedAt", "onHandKg"];
const HEADER = HEADERS.join();
const ROW = '007,"Huila, Colombia",2026-01-25,93.5';
const LOT = {
  code: "007",
  origin: "Huila, Colombia",
  arrivedAt: "2026-01-25",
  onHandKg: "93.5",
};

async function parseLots(content, options) {
  const { rows } = parseTestFile("lots", content, {
    answers: { unit: "kg" },
    ...options,
  });
  return rows.map(({ values, error }) => error?.message ?? values);
}

const createWorkbook = (content) => writeWorkbook(content).toBuffer();

const LAYOUTS = {
  "a byte order mark and Windows line ends": `\ufeff${HEADER}\r\n${ROW}\r\n`,
  "title rows": ["Green stock", "Date:,2026-02-01", "", HEADER, ROW],
  "empty rows": [HEADER, ",,,", "  ", ROW, ",,,"],
  "a ruled line": [HEADER, ROW, "-----"],
  "a totals row": [HEADER, ROW, "Total,,,93.5"],
  "a row of units": [
    "Lot,Country,Arrived,Stock",
    ",,,(g)",
    ROW.replace("93.5", "93500"),
  ],
  "semicolons and a decimal comma": [
    "sep=;",
    HEADERS.join(";"),
    "007;Huila, Colombia;25.01.2026;93,5",
  ],
  "spaces after commas": [
    HEADERS.join(", "),
    '007, "Huila, Colombia", 2026-01-25, 93.5',
  ],
};

for (const [name, content] of Object.entries(LAYOUTS)) {
  test(`a file with ${name} gives the clean file's result`, async () => {
    assert.deepEqual(await parseLots(content), [LOT]);
  });
}

test("unknown headers can be mapped by hand", async () => {
  const headers = ["Partie", "Land", "Eingang", "Menge"];
  const mapping = headers.map((header, index) => ({
    header,
    field: HEADERS[index],
  }));
  assert.deepEqual(await parseLots([headers.join(), ROW], { mapping }), [LOT]);
});

for (const [kind, lines, field, expected] of [
  ["customers", ["Name,Company", "Anna,Nord"], "name", "asked"],
  ["customers", ["Name,Company", "Nord,"], "name", "Name"],
  ["customers", ["Business,Contact name", "Nord,Anna"], "name", "Business"],
  ["customers", ["Outlet,Contact name", "Nord,Anna"], "name", "asked"],
  ["customers", ["Ref,#,Name", "CN,1,Nord"], "code", "asked"],
  ["customers", ["#,Name", "2,Nord", "4,Deli"], "code", "asked"],
  ["customers", ["No.,Name", "1001,Nord", "1002,Deli"], "code", "asked"],
  ["products", ["Price,Wholesale price", "12,8"], "unitPrice", "asked"],
  ["products", ["SKU,Name,Grams", "A,Guji 250g,280"], "unit", "asked"],
  ["lots", ["Cost,€/kg", "4200,7"], "costPerKg", "asked"],
  ["lots", ["Qty (kg),Stock left (kg)", "300,180"], "onHandKg", "asked"],
  ["lots", ["Balance (kg),Acidity", "85,8"], "onHandKg", "asked"],
  ["lots", ["Lot,Menge", "A,60"], "onHandKg", "asked"],
  ["lots", ["Stock (kg),Altitude", "60,1900"], "onHandKg", "Stock (kg)"],
  ["lots", ["Weight (kg),Available", "600,Yes"], "onHandKg", "Weight (kg)"],
  ["lots", ["Lot,In stock", "A,Yes"], "onHandKg", undefined],
  ["orders", ["Qty,Preis", "2,24"], "unitPrice", "asked"],
]) {
  test(`in ${lines.join(" / ")}, ${field} is ${expected}`, () => {
    const file = parseTestFile(kind, lines);
    const isAsked = listQuestionIds(file).some((id) =>
      id.startsWith(`${field}.`),
    );
    const column = file.columns.find((item) => item.field === field);
    assert.equal(isAsked ? "asked" : column?.header, expected);
  });
}

test("a file that is not UTF-8 shows a sample in each encoding", () => {
  const [{ options }] = parseTestFile(
    "lots",
    Buffer.from("Lot\nPerú", "latin1"),
  ).questions;
  assert.equal(options[0].label, "Western European: Perú");
});

test("Windows-1252 has the euro sign", () => {
  const content = Buffer.from("Name;Price\nD\x92Oro;\x8012", "latin1");
  const { rows } = parseTestFile("products", content, {
    answers: { encoding: "windows-1252" },
  });
  assert.deepEqual(rows[0].values, { name: "D’Oro", unitPrice: "12" });
});

test("an .xls workbook gives the clean file's result", async () => {
  const workbook = await readFile(
    new URL("../../fixtures/imports/lots.xls", import.meta.url),
  );
  assert.deepEqual(await parseLots(workbook), [LOT]);
});

test("an unquoted decimal comma is refused, not cut off", async () => {
  const [error] = await parseLots([HEADER, ROW.replace("93.5", "93,5")]);
  assert.match(error, /more cells than the header/);
});

test("a workbook's formats keep leading zeros, dates and units", async () => {
  const workbook = await createWorkbook([
    HEADERS,
    [
      { value: 7, format: "000" },
      LOT.origin,
      { value: new Date("2026-01-25"), format: "mm/dd/yy" },
      { value: 93_500, format: '#,##0" g"' },
    ],
  ]);
  assert.deepEqual(await parseLots(workbook), [LOT]);
});

test("a workbook's percent format may have a space", async () => {
  const workbook = await createWorkbook([
    ["Qty", "Price", "Discount"],
    [1, 20, { value: 0.1, format: "0 %" }],
  ]);
  const { rows } = parseTestFile("orders", workbook);
  assert.deepEqual(rows[0].values.discount, { percent: "10" });
});

test("a workbook's numbers are exact and never ambiguous", async () => {
  const workbook = await createWorkbook([
    ["Code", "Stock (kg)"],
    [4006381333931, 1.125],
  ]);
  const { rows } = parseTestFile("lots", workbook, {
    answers: { decimal: "comma" },
  });
  assert.deepEqual(rows[0].values, {
    code: "4006381333931",
    onHandKg: "1.125",
  });
});

test("a workbook with several sheets asks which to read", async () => {
  const workbook = await createWorkbook(
    ["2025", "2026"].map((sheet) => ({ sheet, data: [HEADERS, [sheet]] })),
  );
  const { questions } = parseTestFile("lots", workbook);
  const answers = { [questions[0].id]: "2026" };
  assert.deepEqual(await parseLots(workbook, { answers }), [{ code: "2026" }]);
});

test("a sheet of notes before the data is passed over", async () => {
  const workbook = await createWorkbook([
    { sheet: "Read me", data: [["Counted in January"]] },
    { sheet: "Stock", data: [HEADERS, ["A"]] },
  ]);
  assert.deepEqual(await parseLots(workbook), [{ code: "A" }]);
});

function createOversizedWorkbook() {
  const archive = Buffer.from(
    zipSync({ "xl/workbook.xml": Buffer.from("<a/>") }, { level: 0 }),
  );
  const unpackedSizeOffset = archive.indexOf("PK\x01\x02") + 24;
  archive.writeUInt32LE(MAX_UNPACKED_BYTES + 1, unpackedSizeOffset);
  return archive;
}

const UNREADABLE_FILES = [
  ["no content", "", /is empty/],
  ["only a header", HEADER, /no rows under its header/],
  [
    "an unclosed quote",
    `${HEADER}\nA,"Kenya`,
    /Row 2 has a stray quotation mark/,
  ],
  ["a damaged archive", Buffer.from("PK\x03\x04damaged"), /could not be read/],
  [
    "too many rows",
    HEADER + "\nA,B".repeat(MAX_IMPORT_ROWS + 1),
    /more than 100,000 rows/,
  ],
  ["too many columns", "a,".repeat(201), /more than 200 columns/],
  [
    "an oversized workbook part",
    createOversizedWorkbook(),
    /unpacks to more than 80 MB/,
  ],
];

for (const [name, content, message] of UNREADABLE_FILES) {
  test(`a file with ${name} is refused with its cause`, async () => {
    await assert.rejects(parseLots(content), { name: "Refusal", message });
  });
}

for (const kind of IMPORT_KINDS) {
  test(`every header of the ${kind} template is recognised`, async () => {
    const template = formatTemplate(kind, { weightUnit: "lb" });
    const matchHeader = createHeaderMatcher(IMPORT_DEFINITIONS[kind].fields);
    const headers = template.trim().split(",");
    assert.deepEqual(
      headers.filter((header) => !matchHeader(header)),
      [],
    );
  });
}
