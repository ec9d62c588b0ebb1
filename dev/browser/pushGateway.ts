import {InboxPushGateway} from '../../src/api/InboxPushGateway';
import {FakePushGateway} from '../FakePushGateway';
import {getDeviceSettings} from './device/deviceSettings';

export const fakePushGateway = new FakePushGateway();

export const pushGateway =
  getDeviceSettings().pushGateway === 'inbox'
    ? new InboxPushGateway()
    : fakePushGateway;
