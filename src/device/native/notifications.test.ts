jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('react-native', () => ({Platform: {OS: 'android'}}));

const NOTIFICATION = {
  id: 'member/1',
  channel: {id: 'reminders', name: 'Appointment reminders'},
  title: 'You have an appointment tomorrow',
  body: 'Clínica Aurora',
  payload: 'target',
};
const DETAIL = {notification: {id: 'member/1', data: {payload: 'target'}}};
const DISMISSED_EVENT = {type: 0, detail: DETAIL};
const PRESS_EVENT = {type: 1, detail: DETAIL};

let notifee;
let notifications;
let listener;

beforeEach(() => {
  jest.resetModules();
  ({notifications} = jest.requireActual('./notifications'));
  notifee = jest.requireMock('@notifee/react-native').default;
  notifee.getInitialNotification.mockResolvedValue(null);
  listener = jest.fn();
});

it('shows a notification that opens the app with its payload', async () => {
  await notifications.showNotification(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    data: {payload: 'target'},
    android: {channelId: 'reminders', pressAction: {id: 'default'}},
  });
});

it('schedules an inexact alarm that fires in Doze mode', async () => {
  await notifications.scheduleNotification(NOTIFICATION, 1_900_000_000_000);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toEqual({
    type: 0,
    timestamp: 1_900_000_000_000,
    alarmManager: {type: 1},
  });
});

it('lists scheduled and displayed notifications', async () => {
  notifee.getTriggerNotificationIds = async () => ['scheduled'];
  notifee.getDisplayedNotifications = async () => [{id: 'displayed'}, {}];

  expect(await notifications.listNotificationIds()).toEqual([
    'scheduled',
    'displayed',
  ]);
});

it.each(['onBackgroundEvent', 'onForegroundEvent'])(
  'keeps a press from %s until a listener subscribes',
  async registration => {
    await notifee[registration].mock.lastCall[0](PRESS_EVENT);

    notifications.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([['target']]);
  },
);

it('delivers the press that launched the app once', async () => {
  const initialNotification = Promise.resolve(DETAIL);
  notifee.getInitialNotification.mockReturnValue(initialNotification);

  notifications.subscribeToPresses(listener);
  await initialNotification;
  expect(listener).toHaveBeenCalledTimes(1);
  await notifee.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);

  expect(listener.mock.calls).toEqual([['target']]);
});

it('ignores a dismissal', async () => {
  notifications.subscribeToPresses(listener);

  await notifee.onForegroundEvent.mock.lastCall[0](DISMISSED_EVENT);

  expect(listener).not.toHaveBeenCalled();
});
