import {getDropTarget} from './drag';

const GEOMETRY = {
  gutterWidth: 50,
  columnWidth: 100,
  columnCount: 3,
  minuteHeight: 2,
};
const SCROLL = {x: 0, y: 1000};
const DRAG = {
  startMinute: 610,
  origin: {x: 50, y: 1230},
  initialScroll: SCROLL,
  translation: {x: 0, y: 0},
};

describe('getDropTarget', () => {
  it.each([
    [
      'ignores a small movement',
      {x: 20, y: 10},
      {columnIndex: 0, minute: 610, hasMoved: false},
    ],
    [
      'snaps to a quarter of an hour',
      {x: 0, y: 110},
      {minute: 660, hasMoved: true},
    ],
    [
      'keeps the time of a sideways drag',
      {x: 60, y: 4},
      {columnIndex: 1, minute: 610, hasMoved: true},
    ],
    [
      'stays inside the grid',
      {x: 900, y: 9000},
      {columnIndex: 2, minute: 1425},
    ],
  ])('%s', (_name, translation, expected) => {
    expect(
      getDropTarget({...DRAG, translation}, SCROLL, GEOMETRY),
    ).toMatchObject(expected);
  });

  it('adds the distance scrolled during the drag', () => {
    expect(getDropTarget(DRAG, {x: 100, y: 1220}, GEOMETRY)).toMatchObject({
      columnIndex: 1,
      minute: 720,
    });
  });
});
