/** Joins the `parts` that aren't empty with a middle dot. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');
