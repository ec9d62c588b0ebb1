import {assignLanes} from './lanes';

const getLanes = (
  ...items: [start: number, end: number, isActive: boolean][]
) =>
  assignLanes(
    items.map(([start, end, isActive], index) => ({
      start,
      end,
      isActive,
      index,
    })),
  )
    .sort((left, right) => left.index - right.index)
    .map(({left, width}) => [left, width]);

it('gives the full width to items that only touch', () => {
  expect(getLanes([0, 30, true], [30, 60, false])).toEqual([
    [0, 1],
    [0, 1],
  ]);
});

it('reuses the lane of an item that has ended', () => {
  expect(getLanes([0, 25, true], [15, 40, true], [30, 55, true])).toEqual([
    [0, 0.5],
    [0.5, 0.5],
    [0, 0.5],
  ]);
});

it('keeps most of the width for an active item among inactive ones', () => {
  expect(getLanes([0, 60, false], [0, 60, false], [30, 60, true])).toEqual([
    [0.7, 0.15],
    [0.85, 0.15],
    [0, 0.7],
  ]);
});
