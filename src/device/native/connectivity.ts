import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../system';

// NetInfo's default reachability check polls a Google URL. The app checks its own server.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivity: Connectivity = {
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected)),
};
