/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, margin: 48 };

export const MEASURE = PAGE.width - 2 * PAGE.margin;

/** The column at the right that holds the dates and the totals. */
export const SIDE = { left: MEASURE - 172, width: 172 };
