/** Returns the whole number from 1 to `maximum` that `text` spells, or null. */
export const parseCount = (text: string, maximum: number): number | null => {
  const count = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  return count >= 1 && count <= maximum ? count : null;
};
