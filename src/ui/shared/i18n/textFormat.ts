/** Joins the parts that are present: "5v5 · 2 goals". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
