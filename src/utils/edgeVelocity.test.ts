import {getEdgeVelocity} from './edgeVelocity';

describe('getEdgeVelocity', () => {
  it.each([
    ['is zero in the middle', 100, 100, 0],
    ['is zero for a press that rests at an edge', 390, 2, 0],
    ['is zero while leaving an edge', 395, -20, 0],
    ['grows towards the end', 100, 276, 0.25],
    ['is limited beyond the start', 100, -300, -0.5],
  ])('%s', (_name, origin, translation, expected) => {
    expect(getEdgeVelocity(origin, translation, 400)).toBe(expected);
  });
});
