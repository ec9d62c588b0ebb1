/** The server's limits, at which the inputs stop. */
export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_MEDICINE_COUNT = 30;
