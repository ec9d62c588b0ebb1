/** An amount is the API's decimal string, such as "250.50". Sums use integer cents. */

// A lone separator before three digits ("1.234") matches none: it is ambiguous.
const AMOUNT_PATTERNS = [
  /^(\d+)$/,
  /^(\d+)[.,](\d{0,2})$/,
  /^()[.,](\d{1,2})$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d{0,2})$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{0,2})$/,
  /^(\d{1,3}(?:\.\d{3}){2,}|\d{1,3}(?:,\d{3}){2,})$/,
];

/** Returns the amount that `text` spells, or null if it is invalid or ambiguous. */
export const parseAmount = (text: string): string | null => {
  const number = text.replace(/R\$|\s/gi, '');
  const match = AMOUNT_PATTERNS.find(pattern => pattern.test(number))?.exec(
    number,
  );
  if (!match) {
    return null;
  }
  const [, units = '', cents = ''] = match;
  const digits = units.replace(/\D/g, '').replace(/^0+/, '');
  return `${digits || '0'}.${cents.padEnd(2, '0')}`;
};

export const convertToCents = (amount: string): number =>
  Number(amount.replace('.', ''));

export const convertFromCents = (cents: number): string =>
  (cents / 100).toFixed(2);
