import {calculateTotal} from './planTotals';

it.each([
  [[], '0.00'],
  [[{qty: 3, unitPrice: '0.10'}], '0.30'],
  [
    [
      {qty: 2, unitPrice: '100.00'},
      {qty: 1, unitPrice: '50.50'},
    ],
    '250.50',
  ],
])('totals %j as %s', (items, expected) => {
  expect(calculateTotal(items)).toBe(expected);
});
