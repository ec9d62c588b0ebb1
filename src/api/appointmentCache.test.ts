import {QueryClient} from '@tanstack/react-query';
import {applyAppointmentChange} from './appointmentCache';
import type {AppointmentRead} from './generated/api.schemas';
import {
  getGetAppointmentQueryKey,
  getListAppointmentsQueryKey,
} from './generated/scheduling';

const DAY_KEY = getListAppointmentsQueryKey({
  startDate: '2027-03-01',
  endDate: '2027-03-01',
  professionalId: 'marina',
});
const MORNING = {
  id: 'morning',
  professionalId: 'marina',
  start: '2027-03-01T12:00:00Z',
  status: 'scheduled',
} as AppointmentRead;
// 21:30 on March 1 in São Paulo.
const EVENING = {...MORNING, id: 'evening', start: '2027-03-02T00:30:00Z'};

const queryClient = new QueryClient();

const buildPage = (...items: AppointmentRead[]) => ({items, nextCursor: null});
const applyChange = (appointment: AppointmentRead) =>
  applyAppointmentChange(queryClient, appointment, 'America/Sao_Paulo');

afterEach(() => queryClient.clear());

it.each([
  [MORNING, EVENING],
  [EVENING, MORNING],
])(
  'inserts an appointment of the clinic date in order of start (%#)',
  (cached, added) => {
    queryClient.setQueryData(DAY_KEY, buildPage(cached));

    applyChange(added);

    expect(queryClient.getQueryData(DAY_KEY)).toEqual(
      buildPage(MORNING, EVENING),
    );
  },
);

it.each([{start: '2027-03-02T12:00:00Z'}, {professionalId: 'rafael'}])(
  'removes an appointment that moved to %j',
  changes => {
    queryClient.setQueryData(DAY_KEY, buildPage(MORNING, EVENING));

    applyChange({...MORNING, ...changes});

    expect(queryClient.getQueryData(DAY_KEY)).toEqual(buildPage(EVENING));
  },
);

it('updates the cached detail', () => {
  const detailKey = getGetAppointmentQueryKey(MORNING.id);
  queryClient.setQueryData(detailKey, MORNING);

  applyChange({...MORNING, status: 'in_room'});

  expect(queryClient.getQueryData(detailKey)).toMatchObject({
    status: 'in_room',
  });
});

it('invalidates a list that has further pages', () => {
  queryClient.setQueryData(DAY_KEY, {items: [MORNING], nextCursor: 'cursor'});

  applyChange(EVENING);

  expect(queryClient.getQueryState(DAY_KEY)?.isInvalidated).toBe(true);
});

it('keeps a change that overtook a response', async () => {
  const response = queryClient.fetchQuery({
    queryKey: DAY_KEY,
    queryFn: async () => buildPage(MORNING),
  });

  applyChange({...MORNING, status: 'checked_in'});
  await response;

  expect(queryClient.getQueryData(DAY_KEY)).toMatchObject({
    items: [{status: 'checked_in'}],
  });
});
