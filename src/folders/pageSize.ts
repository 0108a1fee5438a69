/** A list reads this many rows when it opens, and twice as many each time the angler nears its end. */
export const FIRST_PAGE_SIZE = 40;
