/** Joins the non-empty `details` into one line of secondary text. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}
