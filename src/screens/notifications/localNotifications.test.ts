import {buildPushNotification, buildReminders} from './localNotifications';

const MEMBERSHIP = {
  id: 'member',
  clinic: {name: 'Clínica Aurora', timezone: 'America/Sao_Paulo'},
};
const APPOINTMENT = {
  id: 'appointment',
  start: '2027-03-03T13:00:00Z',
  status: 'scheduled',
  service: 'Tratamento de canal',
};

it('reminds a day before and two hours before, in clinic time', () => {
  const body = 'Clínica Aurora · qua, 3 de mar, 10:00';

  expect(buildReminders([APPOINTMENT], MEMBERSHIP, 'pt')).toMatchObject([
    {
      timestamp: Date.parse('2027-03-02T13:00:00Z'),
      notification: {title: 'Você tem consulta amanhã', body},
    },
    {
      timestamp: Date.parse('2027-03-03T11:00:00Z'),
      notification: {title: 'Sua consulta é daqui a pouco', body},
    },
  ]);
});

it('does not remind a patient who has checked in', () => {
  const appointment = {...APPOINTMENT, status: 'checked_in'};

  expect(buildReminders([appointment], MEMBERSHIP, 'en')).toEqual([]);
});

it('reminds of at most eight appointments', () => {
  expect(
    buildReminders(Array(40).fill(APPOINTMENT), MEMBERSHIP, 'en'),
  ).toHaveLength(16);
});

it('keeps names and amounts off the lock screen', () => {
  const details = {
    patientName: 'Ana Ribeiro',
    professionalName: 'Marina Souza',
    amount: '250.50',
  };

  const notification = buildPushNotification(
    {id: '1', kind: 'title_due', details},
    MEMBERSHIP,
    'en',
  );

  expect(notification).toMatchObject({
    title: 'Payment reminder',
    body: 'Clínica Aurora',
  });
  expect(notification.payload).not.toMatch(/Ana|Marina|250/);
});
