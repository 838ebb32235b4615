// Bounds the number of mounted workouts, so an edit's cost is independent of programme size.
export const GROUPS_PER_PAGE = 8;

/** The page of `groups` that contains `selectedGroup`. */
export function getGroupPage(groups, selectedGroup) {
  const selectedIndex = groups.indexOf(selectedGroup);
  const startIndex = selectedIndex - (selectedIndex % GROUPS_PER_PAGE);
  return groups.slice(startIndex, startIndex + GROUPS_PER_PAGE);
}
