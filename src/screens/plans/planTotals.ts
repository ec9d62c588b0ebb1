import {convertFromCents, convertToCents} from '../../utils/money';

interface PricedItem {
  qty: number;
  unitPrice: string;
}

/** The editor's running total. The server computes the one that is stored. */
export const calculateTotal = (items: PricedItem[]): string =>
  convertFromCents(
    items.reduce(
      (cents, {qty, unitPrice}) => cents + qty * convertToCents(unitPrice),
      0,
    ),
  );
