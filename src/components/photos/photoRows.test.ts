import {buildPhotoRows} from './photoRows';

/** The first letter of an id is its section. */
const listRowIds = (ids: string[]) =>
  buildPhotoRows(
    ids.map(id => ({id})),
    ({id}) => id.charAt(0),
  ).map(row => row.photos.map(({id}) => id));

it('starts a new row after three photos', () => {
  expect(listRowIds(['a1', 'a2', 'a3', 'a4'])).toEqual([
    ['a1', 'a2', 'a3'],
    ['a4'],
  ]);
});

it('keeps a section together when its photos are not consecutive', () => {
  expect(listRowIds(['a1', 'b1', 'a2'])).toEqual([['a1', 'a2'], ['b1']]);
});
