/** Joins the non-empty texts: "Ethiopia · Natural". */
export function joinDetails(...texts) {
  return texts.filter(Boolean).join(" · ");
}
