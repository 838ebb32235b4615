/** Counting stops here, where a badge reads "99+". */
export const MOST_UNREAD = 100;

export const PAGE_SIZE = 40;
