import NetInfo from '@react-native-community/netinfo';
import {connectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it("turns off NetInfo's requests to Google", () => {
  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

it.each([true, false, null])(
  'reports an isConnected of %s, whatever the reachability',
  isConnected => {
    const listener = jest.fn();
    connectivity.subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({isConnected, isInternetReachable: false});

    expect(listener.mock.calls).toEqual([[isConnected]]);
  },
);
