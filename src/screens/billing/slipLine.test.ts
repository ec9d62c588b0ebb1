import {countDigits, formatSlipLine} from './slipLine';

const PRINTED_LINE = '00190.00009 01149.718601 68524.522114 2 10000000102656';

it('groups the digits as a slip prints them', () => {
  expect(
    formatSlipLine('00190000090114971860168524522114210000000102656'),
  ).toBe(PRINTED_LINE);
});

it('ignores punctuation when counting digits', () => {
  expect(countDigits(PRINTED_LINE)).toBe(47);
});
