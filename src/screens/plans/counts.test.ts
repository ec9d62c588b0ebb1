import {parseCount} from './counts';

it.each([
  ['1', 1],
  [' 060 ', 60],
])('reads %j as %i', (text, expected) => {
  expect(parseCount(text, 60)).toBe(expected);
});

it.each(['', '0', '61', '-1', '1.5', '1,5', '1e1'])('rejects %j', text => {
  expect(parseCount(text, 60)).toBeNull();
});
