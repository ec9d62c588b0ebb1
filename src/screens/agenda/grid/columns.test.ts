import type {
  AppointmentRead,
  ProfessionalRead,
} from '../../../api/generated/api.schemas';
import {createFormatter} from '../../../i18n/formatter';
import {type AgendaData, buildColumns} from './columns';

const MONDAY = '2027-03-01';
const TUESDAY = '2027-03-02';
const MARINA = {
  id: 'marina',
  name: 'Marina Souza',
  workingHours: [{weekday: 1, start: '08:30:00', end: '12:00:00'}],
} as ProfessionalRead;

const buildAppointment = (
  start: string,
  end: string,
  professionalId = 'marina',
) => ({start, end, professionalId, status: 'scheduled'}) as AppointmentRead;

const getColumns = (
  data: Partial<AgendaData>,
  dates = [MONDAY],
  timezone = 'America/Sao_Paulo',
) =>
  buildColumns(
    {
      professionals: [MARINA],
      services: [],
      appointments: [],
      blocks: [],
      ...data,
    },
    dates,
    undefined,
    createFormatter('en', timezone),
  );

it("uses the working hours of each date's weekday", () => {
  expect(getColumns({}, [MONDAY, TUESDAY])).toMatchObject([
    {workingSpans: [{start: 510, end: 720}]},
    {workingSpans: []},
  ]);
});

it('adds a column for a deactivated professional who has an appointment', () => {
  const appointments = [
    buildAppointment(
      '2027-03-01T10:00-03:00',
      '2027-03-01T11:00-03:00',
      'rafael',
    ),
  ];

  expect(getColumns({appointments})).toMatchObject([
    {professional: {id: 'marina'}, cards: []},
    {professional: {id: 'rafael'}, cards: [{start: 600, end: 660}]},
  ]);
});

it('splits an appointment that crosses midnight', () => {
  const appointments = [
    buildAppointment('2027-03-01T23:00-03:00', '2027-03-02T00:45-03:00'),
  ];

  expect(getColumns({appointments}, [MONDAY, TUESDAY])).toMatchObject([
    {cards: [{start: 1380, end: 1440}]},
    {cards: [{start: 0, end: 45}]},
  ]);
});

it('omits an appointment that ends as the day starts', () => {
  const appointments = [
    buildAppointment('2027-03-01T23:00-03:00', '2027-03-02T00:00-03:00'),
  ];

  expect(getColumns({appointments}, [TUESDAY])).toMatchObject([{cards: []}]);
});

it('extends a short appointment to the minimum card size', () => {
  const appointments = [
    buildAppointment('2027-03-01T10:00-03:00', '2027-03-01T10:05-03:00'),
  ];

  expect(getColumns({appointments})).toMatchObject([
    {cards: [{start: 600, end: 624}]},
  ]);
});

it('uses wall-clock minutes on the day that daylight saving time starts', () => {
  const appointments = [
    buildAppointment('2027-03-28T10:00+02:00', '2027-03-28T11:00+02:00'),
  ];

  expect(
    getColumns({appointments}, ['2027-03-28'], 'Europe/Madrid'),
  ).toMatchObject([{cards: [{start: 600, end: 660}]}]);
});

it.each([
  [null, [{start: 0, end: 540}]],
  ['marina', [{start: 0, end: 540}]],
  ['rafael', []],
])(
  'filters a block whose professionalId is %s',
  (professionalId, blockSpans) => {
    const blocks = [
      {
        id: 'block',
        professionalId,
        start: '2027-02-20T00:00-03:00',
        end: '2027-03-01T09:00-03:00',
        reason: 'Holiday',
      },
    ];

    expect(getColumns({blocks})).toMatchObject([{blockSpans}]);
  },
);
