import {createContext, use} from 'react';
import type {PushGateway} from '../api/PushGateway';

export const PushGatewayContext = createContext<PushGateway | null>(null);

export const usePushGateway = (): PushGateway => {
  const pushGateway = use(PushGatewayContext);
  if (!pushGateway) {
    throw new Error('usePushGateway requires a PushGatewayContext provider');
  }
  return pushGateway;
};
