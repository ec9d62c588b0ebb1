/** The API's limits, in characters. */
export const MAX_NOTES_LENGTH = 4000;
export const MAX_REASON_LENGTH = 200;
