import {formatElapsedTime} from './elapsedTime';

it.each([
  [0, '00:00'],
  [3_599_999, '59:59'],
  [3_725_000, '1:02:05'],
])('formats %i ms as %s', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});
