import type {GridColumn} from './columns';
import {
  computeGeometry,
  getInitialMinute,
  getTapStart,
  getVisibleRegion,
  isCardInRegion,
} from './geometry';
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

it('ends the visible region where the grid ends', () => {
  const geometry = {
    gutterWidth: 50,
    columnWidth: 100,
    columnCount: 7,
    minuteHeight: 2,
  };

  const region = getVisibleRegion(geometry, {width: 250, height: 600}, 6, 1380);

  expect(region).toEqual({
    columns: {start: 4.5, end: 7},
    minutes: {start: 1140, end: 1440},
  });
});

it.each([
  [2, 590, true],
  [3, 590, false],
  [0, 570, false],
  [0, 900, false],
])(
  'a card in column %i at minute %i is in the region: %s',
  (columnIndex, start, expected) => {
    const region = {
      columns: {start: 0, end: 2.3},
      minutes: {start: 600, end: 900},
    };

    expect(isCardInRegion(region, columnIndex, {start, end: start + 30})).toBe(
      expected,
    );
  },
);
