import { updateCustomer } from "@drumside/domain/customers/customer.js";
import { addStroke } from "@drumside/domain/delivery/signature.js";
import { createStandingOrder } from "@drumside/domain/standing/standingOrder.js";

const CUSTOMER_CODES_BY_ROUND = {
  Harbour: [
    "HARBOUR",
    "KONTOR",
    "FERRY",
    "PETIT",
    "THIRDRAIL",
    "PAPER",
    "KINO",
  ],
  Alster: [
    "MERIDIAN",
    "OLMUHLE",
    "UNI",
    "GREENHOUSE",
    "SALT",
    "MORGEN",
    "MOKKA",
    "FEINKOST",
  ],
};

export const isOnRound = ({ code }) =>
  Object.values(CUSTOMER_CODES_BY_ROUND).flat().includes(code);

const DOOR_NOTES = {
  HARBOUR: "Side door on the quay. Code 4471.",
  MERIDIAN: "Goods entrance, ask for the kitchen porter.",
  THIRDRAIL: "Closed from 14:00. Ring twice.",
  FERRY: "Park on the pontoon road, not on the bridge.",
};

/** Monday is 1. From Friday on, This week includes the next, so some are always due. */
const STANDING_ORDERS = [
  {
    code: "HARBOUR",
    weekdays: [2, 5],
    lines: { "ESP-1000": 6, "GUJI-250": 8 },
  },
  {
    code: "MERIDIAN",
    weekdays: [4],
    lines: { "ESP-1000": 14, "DECAF-250": 6 },
  },
  { code: "KINO", weekdays: [5], lines: { "ESP-1000": 4 } },
  {
    code: "UNI",
    weekdays: [1, 4],
    lines: { "ESP-1000": 8, "HUILA-1000": 2 },
  },
  {
    code: "MORGEN",
    weekdays: [1],
    lines: { "HUILA-1000": 3 },
    intervalWeeks: 2,
  },
  {
    code: "FEINKOST",
    weekdays: [3],
    lines: { "GUJI-250": 12, "NYERI-250": 6 },
  },
  {
    code: "TIDE",
    weekdays: [2],
    lines: { "ESP-1000": 5 },
    pauseDayCount: 45,
  },
];

const RECIPIENT_NAMES = ["Jonas", "Leyla", "Marit"];

/** The `deliverOrder` fields of a made-up signer, who depends on `seed`. */
export function buildProof(seed) {
  const loopCount = 5 + (seed % 3);
  const stroke = Array.from({ length: 120 }, (_, index) => {
    const angle = (index / 120) * loopCount * 2 * Math.PI;
    const radius = 75 - index / 2;
    return {
      x: Math.round(90 + 3.4 * index + 34 * Math.cos(angle)),
      y: Math.round(135 - radius * Math.sin(angle)),
    };
  });
  return {
    recipientName: RECIPIENT_NAMES[seed % RECIPIENT_NAMES.length],
    signature: addStroke(null, stroke),
  };
}

/** Two rounds, and standing orders of which none is confirmed yet. */
export function addWholesaleWeek(script, { customers, products }) {
  const timing = { role: "sales", daysAgo: 0.001 };
  const getCustomerId = (code) =>
    customers.find((customer) => customer.code === code).id;

  for (const [round, codes] of Object.entries(CUSTOMER_CODES_BY_ROUND)) {
    codes.forEach((code, index) =>
      script.addStep(timing, updateCustomer, {
        id: getCustomerId(code),
        round,
        stopNumber: index + 1,
        doorNote: DOOR_NOTES[code],
      }),
    );
  }

  for (const standingOrder of STANDING_ORDERS) {
    const { code, weekdays, lines, intervalWeeks, pauseDayCount } =
      standingOrder;
    script.addStep(timing, createStandingOrder, {
      customerId: getCustomerId(code),
      lines: Object.entries(lines).map(([sku, qty]) => ({
        productId: products.find((product) => product.sku === sku).id,
        qty,
      })),
      weekdays,
      intervalWeeks,
      startDate: script.today,
      pauses: pauseDayCount && [
        { from: script.today, to: script.getDate(-pauseDayCount) },
      ],
    });
  }
}
