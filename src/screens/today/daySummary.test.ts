import type {AppointmentStatus} from '../../api/generated/api.schemas';
import {limitAppointments, summarizeDay} from './daySummary';

const NOW = Date.parse('2027-03-01T12:00:00Z');

const buildStages = (
  status: AppointmentStatus,
  checkInTime?: string,
  roomTime?: string,
) => ({
  status,
  checkedInAt: checkInTime ? `2027-03-01T${checkInTime}:00Z` : null,
  inRoomAt: roomTime ? `2027-03-01T${roomTime}:00Z` : null,
});

describe('summarizeDay', () => {
  it('counts no-shows but not cancellations', () => {
    const appointments = [
      buildStages('scheduled'),
      buildStages('no_show'),
      buildStages('cancelled', '11:00'),
    ];

    expect(summarizeDay(appointments, NOW)).toEqual({
      appointmentCount: 2,
      waitingCount: 0,
      averageWaitMinutes: null,
    });
  });

  it('averages completed and running waits', () => {
    const appointments = [
      buildStages('finished', '10:00', '10:04'),
      buildStages('checked_in', '11:48'),
    ];

    expect(summarizeDay(appointments, NOW)).toEqual({
      appointmentCount: 2,
      waitingCount: 1,
      averageWaitMinutes: 8,
    });
  });

  it('reports no negative wait when the device clock is behind', () => {
    const summary = summarizeDay([buildStages('checked_in', '12:05')], NOW);

    expect(summary.averageWaitMinutes).toBe(0);
  });
});

describe('limitAppointments', () => {
  const appointments = (
    ['finished', 'in_room', 'no_show', 'scheduled'] as const
  ).map(status => ({status}));

  it.each([
    [1, ['in_room']],
    [2, ['in_room', 'scheduled']],
    [3, ['in_room', 'no_show', 'scheduled']],
    [9, ['finished', 'in_room', 'no_show', 'scheduled']],
  ])(
    'prefers unfinished appointments with a limit of %i',
    (limit, expected) => {
      expect(
        limitAppointments(appointments, limit).map(({status}) => status),
      ).toEqual(expected);
    },
  );
});
