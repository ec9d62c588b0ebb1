import {focusManager} from '@tanstack/react-query';
import {listNotifications} from './generated/notifications';
import {InboxPushGateway} from './InboxPushGateway';

jest.mock('./generated/notifications', () => ({listNotifications: jest.fn()}));
jest.useFakeTimers();

let inbox;
let receivedIds;
let unsubscribe;

const addNotification = (id, readAt = null) => inbox.unshift({id, readAt});
const waitForPoll = () => jest.advanceTimersByTimeAsync(20_000);

beforeEach(async () => {
  inbox = [{id: 'existing', readAt: null}];
  receivedIds = [];
  focusManager.setFocused(true);
  listNotifications.mockImplementation(async () => ({items: [...inbox]}));
  unsubscribe = new InboxPushGateway().onMessage(({id}) =>
    receivedIds.push(id),
  );
  await waitForPoll();
});

afterEach(() => unsubscribe());

it('emits each new notification once, oldest first', async () => {
  addNotification('first');
  addNotification('second');

  await waitForPoll();
  await waitForPoll();

  expect(receivedIds).toEqual(['first', 'second']);
});

it('skips a notification that was already read', async () => {
  addNotification('read', '2027-03-01T12:00:00Z');

  await waitForPoll();

  expect(receivedIds).toEqual([]);
});

it('waits in the background and polls on returning', async () => {
  focusManager.setFocused(false);
  addNotification('new');
  await waitForPoll();
  expect(receivedIds).toEqual([]);

  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(receivedIds).toEqual(['new']);
});

it('recovers from a failed poll', async () => {
  addNotification('new');
  listNotifications.mockRejectedValueOnce(new Error('Network Error'));

  await waitForPoll();
  await waitForPoll();

  expect(receivedIds).toEqual(['new']);
});

it('stops polling after the listener unsubscribes', async () => {
  unsubscribe();
  addNotification('new');

  await waitForPoll();

  expect(receivedIds).toEqual([]);
});
