export const SLIP_DIGIT_COUNT = 47;

export const countDigits = (text: string): number =>
  text.replace(/\D/g, '').length;

/** Groups the 47 digits as they are printed on a slip. */
export const formatSlipLine = (digits: string): string =>
  digits.replace(
    /^(\d{5})(\d{5})(\d{5})(\d{6})(\d{5})(\d{6})(\d)(\d{14})$/,
    '$1.$2 $3.$4 $5.$6 $7 $8',
  );
