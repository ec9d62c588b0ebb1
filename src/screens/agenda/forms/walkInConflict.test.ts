import {findWalkInConflict} from './walkInConflict';

const PERIOD = {start: '2027-03-01T10:00:00Z', end: '2027-03-01T11:00:00Z'};

it.each([
  ['09:30', 'scheduled', false],
  ['09:31', 'scheduled', true],
  ['10:59', 'finished', true],
  ['11:00', 'in_room', false],
  ['10:40', 'no_show', false],
] as const)(
  'a 30-minute walk-in at %s conflicts with a 10:00–11:00 %s appointment: %s',
  (time, status, expected) => {
    const now = Date.parse(`2027-03-01T${time}:00Z`);

    const conflict = findWalkInConflict([{...PERIOD, status}], now, 30);

    expect(conflict !== undefined).toBe(expected);
  },
);
