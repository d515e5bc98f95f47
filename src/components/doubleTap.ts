/** A second tap within this time is the other half of a double tap. */
export const DOUBLE_TAP_MS = 400;
