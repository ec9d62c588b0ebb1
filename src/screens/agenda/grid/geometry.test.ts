import type {GridColumn} from './columns';
import {computeGeometry, getInitialMinute, getTapStart} from './geometry';
import {formatMinute, parseMinute} from './minutes';

// Works from 08:10 to 18:00, with a walk-in that ends at 10:42.
const COLUMN = {
  workingSpans: [{start: 490, end: 1080}],
  blockSpans: [] as GridColumn['blockSpans'],
  cards: [{start: 612, end: 642}],
} as GridColumn;

it.each([
  ['day', 1, 340],
  ['day', 2, 170],
  ['day', 10, 148],
  ['week', 7, 49],
] as const)('sizes a %s view of %i columns', (mode, columnCount, expected) => {
  const geometry = computeGeometry({
    mode,
    columnCount,
    width: 390,
    minCardMinutes: 25,
    fontScale: 1,
  });

  expect(Math.round(geometry.columnWidth)).toBe(expected);
});

it.each([
  ['14:29', '14:00'],
  ['14:30', '14:30'],
  ['08:20', '08:10'],
  ['10:50', '10:45'],
  ['24:00', '23:55'],
])('starts a tap at %s at %s', (time, expected) => {
  expect(formatMinute(getTapStart(COLUMN, parseMinute(time)))).toBe(expected);
});

it.each([
  ['06:00', '08:10'],
  ['13:00', '11:30'],
  ['22:00', '15:00'],
])('at %s opens the grid on %s', (time, expected) => {
  expect(formatMinute(getInitialMinute([COLUMN], parseMinute(time)))).toBe(
    expected,
  );
});
