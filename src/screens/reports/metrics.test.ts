import {computeChange} from './metrics';

it.each([
  ['money', 84_320, 77_000, 10],
  ['money', 0, 500, -100],
  ['rate', 0.051, 0.072, -2],
  ['minutes', 12.5, 9.25, 3],
  ['count', 14, 14, 0],
] as const)(
  'compares %s %d with %d as %d',
  (unit, current, previous, expected) => {
    expect(computeChange(unit, current, previous)).toBe(expected);
  },
);

it.each([
  ['money', 100, 0],
  ['rate', 0.5, null],
  ['minutes', null, 5],
] as const)('cannot compare %s %p with %p', (unit, current, previous) => {
  expect(computeChange(unit, current, previous)).toBeNull();
});
