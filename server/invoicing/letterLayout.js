import { listAddressLines } from "@drumside/domain/invoicing/documentText.js";
import { usesLetterPaper } from "@drumside/domain/team/printFormat.js";
import { layOutPdf } from "../pdf/layOutPdf.js";

// The pdfmake nodes that invoices, credit notes and statements share. Lengths are
// in points, and `text` is the function that layOutPdf provides.

const MARGIN = 48;
const MUTED = { color: "#555555" };
const RULE_COLOR = "#CCCCCC";

const buildParty = (text, party, seller = party) => [
  text(party.legalName, { isBold: true, fontSize: 11 }),
  ...listAddressLines(party, seller).map((line) => text(line)),
  ...(party.taxId ? [text(`Tax number ${party.taxId}`)] : []),
];

/** `rows` are `[label, value, style]`; one without a value is left out. */
function buildFactTable(text, rows, widths) {
  const body = rows
    .filter(([, value]) => value)
    .map(([label, value, style]) => [
      text(label, style ?? MUTED),
      text(value, { ...style, alignment: "right" }),
    ]);
  return { table: { widths, body }, layout: "noBorders" };
}

export const buildTotals = (text, rows) => ({
  columns: [
    { width: "*", text: "" },
    { width: 270, ...buildFactTable(text, rows, ["*", "auto"]) },
  ],
  marginTop: 10,
});

const TABLE_LAYOUT = {
  hLineWidth: (index) => [0, 1][index] ?? 0.5,
  hLineColor: (index) => (index === 1 ? "black" : RULE_COLOR),
  vLineWidth: () => 0,
  paddingLeft: (index) => (index === 0 ? 0 : 14),
  paddingRight: () => 0,
  paddingTop: () => 4,
  paddingBottom: () => 4,
};

/**
 * A table whose header repeats on each page. A column is `{title, width, getText,
 * isText}`, and an item is a row's value or `{heading}`.
 */
export function buildTable(text, columns, items) {
  const getAlignment = ({ isText }) => (isText ? "left" : "right");
  const header = columns.map((column) =>
    text(column.title, { isBold: true, alignment: getAlignment(column) }),
  );
  const buildRow = (item) =>
    item.heading
      ? [
          text(item.heading, { isBold: true, colSpan: columns.length }),
          ...columns.slice(1).map(() => ""),
        ]
      : columns.map((column) =>
          text(column.getText(item), { alignment: getAlignment(column) }),
        );
  return {
    table: {
      headerRows: 1,
      dontBreakRows: true,
      widths: columns.map(({ width = "auto" }) => width),
      body: [header, ...items.map(buildRow)],
    },
    layout: TABLE_LAYOUT,
  };
}

/** A titled paragraph, or nothing if all `lines` are empty. */
export function buildSection(text, title, lines) {
  const nodes = lines.filter(Boolean).map((line) => text(line));
  if (nodes.length === 0) return [];
  return { stack: [text(title, { isBold: true }), ...nodes], marginTop: 16 };
}

export const listPaymentLines = ({ bankAccount, paymentNote }) => [
  bankAccount && `Account ${bankAccount}`,
  paymentNote,
];

/** Resolves to a PDF with the parties and `facts` above the nodes of `buildBody(text)`. */
export function renderLetter(letter, buildBody) {
  const { heading, title, createdAt, seller, buyer, facts } = letter;
  const isJapanese = seller.countryCode === "JP";
  return layOutPdf({ title, createdAt, isJapanese }, (text) => ({
    pageSize: usesLetterPaper(seller.countryCode) ? "LETTER" : "A4",
    pageMargins: [MARGIN, MARGIN, MARGIN, 60],
    defaultStyle: { fontSize: 9, lineHeight: 1.15, columnGap: 24 },
    content: [
      {
        columns: [
          { width: 270, stack: buildParty(text, seller) },
          text(heading, { isBold: true, fontSize: 22, alignment: "right" }),
        ],
      },
      {
        columns: [
          {
            width: 270,
            stack: [text("To", MUTED), ...buildParty(text, buyer, seller)],
          },
          buildFactTable(text, facts, [70, "*"]),
        ],
        margin: [0, 28, 0, 24],
      },
      ...buildBody(text),
    ],
    footer: (pageNumber, pageCount) => ({
      columns: [
        text(title, MUTED),
        text(`Page ${pageNumber} of ${pageCount}`, {
          ...MUTED,
          width: 100,
          alignment: "right",
        }),
      ],
      margin: [MARGIN, 20],
    }),
  }));
}
