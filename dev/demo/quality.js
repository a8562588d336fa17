import { createAnalysis } from "@drumside/domain/quality/analysis.js";
import {
  createInitialScores,
  listFormFields,
} from "@drumside/domain/quality/cuppingForms.js";
import { createCuppingSession } from "@drumside/domain/quality/cuppingSession.js";

// A sample is [scores in the form's order, notes]. Omitted scores are the form's initial ones.
const SESSIONS = [
  {
    role: "production",
    daysAgo: 2,
    form: "sca",
    samples: {
      "ETH-0142": [
        "8.25 8.25 8 8.25 7.75 8 8",
        "Blueberry, jasmine, cacao nib",
      ],
      "KEN-0207": ["8.25 8.5 8 8.75 8 8 8.25", "Blackcurrant, grapefruit"],
      "COL-0218": ["7.75 7.75 7.5 7.75 7.75 7.75 7.75", "Red apple, panela"],
      "BRA-0311": ["7.5 7.5 7.25 7 8 7.5 7.5", "Hazelnut, milk chocolate"],
    },
  },
  {
    role: "admin",
    daysAgo: 9,
    form: "cva",
    samples: {
      "PAN-0009": ["8 8 8 7 8 7 7 8", "Bergamot, peach, orange blossom"],
      "ETH-0157": ["7 7 7 6 7 6 6 7", "Lemon, black tea"],
      "HON-0088": ["6 6 6 5 6 7 6 6", "Honey, plum"],
    },
  },
  {
    role: "warehouse",
    daysAgo: 23,
    form: "plain",
    samples: {
      "RWA-0031": ["83.5", "Starting to fade. Use soon."],
      "BDI-0016": ["81.75", "Papery finish"],
    },
  },
  {
    role: "production",
    daysAgo: 64,
    form: "sca",
    samples: {
      "ETH-0142": ["8.5 8.25 8 8.25 8 8 8.25", "Strawberry jam, jasmine"],
      "GUA-0119": ["7.75 8 7.75 7.75 8 7.75 7.75", "Toffee, orange"],
      "IDN-0027": [
        "7.5 7.75 7.5 7 8.25 7.5 7.5 8",
        "Cedar, clove. One cup flat.",
      ],
    },
  },
];

// [lot code, days ago, moisture, water activity, density, screen size, defects]
const ANALYSES = [
  ["ETH-0142", 3, 10.8, 0.54, 712, "14/15", 3],
  ["IDN-0027", 5, 12.9, 0.68, 664, "16/18", 9],
  ["KEN-0207", 12, 10.4, 0.52, 735, "17/18", 1],
  ["BDI-0016", 23, 9.3, null, 701, "15+", 4],
  ["COL-0218", 41, 11.2, 0.57, 698, "15/16", 2],
  ["BRA-0311", 58, 11.5, null, 668, "17/18", 6],
];

function parseScores(form, text) {
  if (form === "plain") return { score: text };
  const fields = listFormFields(form);
  const entries = text.split(" ").map((score, index) => [fields[index], score]);
  return { ...createInitialScores(form), ...Object.fromEntries(entries) };
}

export function addQualityRecords(script, { lots }) {
  const getLotId = (code) => lots.find((lot) => lot.code === code).id;

  for (const { role, daysAgo, form, samples } of SESSIONS) {
    script.addStep({ role, daysAgo }, createCuppingSession, {
      date: script.getDate(daysAgo),
      cupper: script.usersByRole[role].name,
      form,
      samples: Object.entries(samples).map(([code, [scores, notes]]) => ({
        lotId: getLotId(code),
        notes,
        ...parseScores(form, scores),
      })),
    });
  }

  for (const [code, daysAgo, ...measurements] of ANALYSES) {
    const [moisturePct, waterActivity, densityGL, screenSize, defects] =
      measurements;
    script.addStep({ role: "warehouse", daysAgo }, createAnalysis, {
      lotId: getLotId(code),
      date: script.getDate(daysAgo),
      moisturePct,
      waterActivity,
      densityGL,
      screenSize,
      defects,
    });
  }
}
