import {parseAmount} from './money';

it.each([
  ['50,50', '50.50'],
  ['50.50', '50.50'],
  ['50,5', '50.50'],
  [',5', '0.50'],
  [' 007 ', '7.00'],
  ['R$ 1.234,56', '1234.56'],
  ['R$1,234.56', '1234.56'],
  ['1.234.567', '1234567.00'],
])('reads %p as %s', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

it.each(['', 'abc', '-5', '1e3', '1.234', '1,234', '1.23,45', '1,2,3'])(
  'rejects %p as invalid or ambiguous',
  text => {
    expect(parseAmount(text)).toBeNull();
  },
);
