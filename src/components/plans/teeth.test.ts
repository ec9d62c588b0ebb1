import {ARCHES, buildToothMarks, QUADRANT_TEETH, toggleTooth} from './teeth';

const COMPLETED = {teeth: [16], completedAt: '2027-03-01T12:00:00Z'};
const PENDING = {teeth: [16], completedAt: null};

it('lays out the arches in FDI order', () => {
  const rows = ARCHES.map(quadrants =>
    quadrants.map(quadrant => QUADRANT_TEETH[quadrant].join(' ')).join(' | '),
  );

  expect(rows).toEqual([
    '18 17 16 15 14 13 12 11 | 21 22 23 24 25 26 27 28',
    '48 47 46 45 44 43 42 41 | 31 32 33 34 35 36 37 38',
  ]);
});

it.each([
  [[COMPLETED], 'completed'],
  [[PENDING], 'planned'],
  [[COMPLETED, PENDING], 'planned'],
  [[PENDING, COMPLETED], 'planned'],
])('marks a tooth with %j as %s', (procedures, expected) => {
  expect(buildToothMarks(procedures)).toEqual({16: expected});
});

it.each([
  [11, [11, 16, 26]],
  [16, [26]],
])('toggles tooth %i', (tooth, expected) => {
  expect(toggleTooth([16, 26], tooth)).toEqual(expected);
});
