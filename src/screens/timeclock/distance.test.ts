import {computeDistanceM} from './distance';

it.each([
  [{lat: -23.5614, lng: -46.6559}, {lat: -23.56095, lng: -46.6559}, 50],
  [{lat: 60, lng: 10}, {lat: 60, lng: 10.01}, 556],
  [{lat: 0, lng: 179.999}, {lat: 0, lng: -179.999}, 222],
])('measures from %j to %j as %i m', (from, to, expectedDistanceM) => {
  expect(computeDistanceM(from, to)).toBeCloseTo(expectedDistanceM, 0);
});
