import axeCore from "axe-core";

const REPORTED_IMPACTS = ["serious", "critical"];

/** Evaluated, because the content security policy blocks an inline script. */
export const injectAxe = (page) => page.evaluate(axeCore.source);

/** One line for each element with a serious or critical violation. */
export async function findViolations(page) {
  const violations = await page.evaluate(async () => {
    const options = { resultTypes: ["violations"] };
    return (await globalThis.axe.run(options)).violations;
  });
  return violations
    .filter(({ impact }) => REPORTED_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${failureSummary} in ${html}`,
      ),
    );
}
