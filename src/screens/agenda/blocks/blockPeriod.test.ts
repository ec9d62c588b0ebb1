import {createFormatter} from '../../../i18n/formatter';
import {formatBlockPeriod, getBlockPeriod} from './blockPeriod';

const formatter = createFormatter('en', 'America/Sao_Paulo');
const VALUES = {
  professionalId: null,
  reason: 'Holiday',
  startDate: '2027-03-01',
  endDate: '2027-03-02',
  startTime: '12:00',
  endTime: '13:00',
};

it.each([
  [true, '2027-03-01T03:00:00.000Z', '2027-03-03T03:00:00.000Z'],
  [false, '2027-03-01T15:00:00.000Z', '2027-03-01T16:00:00.000Z'],
])('converts a period with isAllDay %s to instants', (isAllDay, start, end) => {
  expect(getBlockPeriod({...VALUES, isAllDay}, formatter)).toEqual({
    start,
    end,
  });
});

it.each([
  [
    '2027-03-01T12:00-03:00',
    '2027-03-01T13:00-03:00',
    'Mon, Mar 1, 12:00 – 13:00',
  ],
  [
    '2027-03-01T22:00-03:00',
    '2027-03-02T06:00-03:00',
    'Mon, Mar 1, 22:00 – Tue, Mar 2, 06:00',
  ],
  ['2027-03-01T00:00-03:00', '2027-03-02T00:00-03:00', 'Mon, Mar 1'],
  [
    '2027-03-01T00:00-03:00',
    '2027-03-04T00:00-03:00',
    'Mon, Mar 1 – Wed, Mar 3',
  ],
])('formats %s to %s', (start, end, expected) => {
  expect(formatBlockPeriod({start, end}, formatter)).toBe(expected);
});
