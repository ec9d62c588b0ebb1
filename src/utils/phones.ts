/** The API sends a Brazilian number without its country code, and others with it. */
export const formatPhone = (phone: string): string =>
  phone.replace(/^(\d{2})(\d{4,5})(\d{4})$/, '($1) $2-$3');

export const buildPhoneUrl = (phone: string): string =>
  phone.startsWith('+') ? `tel:${phone}` : `tel:+55${phone}`;
