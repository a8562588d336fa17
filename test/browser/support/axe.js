import axeCore from "axe-core";

const REPORTED_IMPACTS = ["serious", "critical"];

const AXE_OPTIONS = {
  resultTypes: ["violations"],
  // It visits every element, and its impact is moderate, so it is never reported.
  rules: { region: { enabled: false } },
};

/** Evaluated, because the content security policy blocks an inline script. */
export const injectAxe = (page) => page.evaluate(axeCore.source);

/** One line for each element with a serious or critical violation. */
export async function findViolations(page) {
  const violations = await page.evaluate(async (options) => {
    return (await globalThis.axe.run(options)).violations;
  }, AXE_OPTIONS);
  return violations
    .filter(({ impact }) => REPORTED_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${failureSummary} in ${html}`,
      ),
    );
}
