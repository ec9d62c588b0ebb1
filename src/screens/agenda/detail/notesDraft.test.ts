import {hasConflict, mergeNotes} from './notesDraft';

it.each([
  ['Original', false],
  ['Mine', false],
  ['Theirs', true],
  ['', true],
])('with saved notes %j, hasConflict is %s', (savedNotes, expected) => {
  expect(hasConflict({text: 'Mine ', baseText: 'Original'}, savedNotes)).toBe(
    expected,
  );
});

it.each([
  ['Mine', 'Theirs', 'Theirs\nMine'],
  ['Original\nMine', 'Original\nTheirs', 'Original\nTheirs\nMine'],
  ['Original', 'Original\nTheirs', 'Original\nTheirs'],
  ['Mine', '', 'Mine'],
])('merges %j into %j', (text, savedNotes, expected) => {
  expect(mergeNotes(text, savedNotes)).toBe(expected);
});
