/** The server's limit for a name, title or reason. */
export const MAX_SHORT_TEXT_LENGTH = 200;
