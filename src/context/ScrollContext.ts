import {createContext} from 'react';
import type {View} from 'react-native';

/** Scrolls the enclosing ScrollContent to `view`. */
export const ScrollContext = createContext<(view: View) => void>(
  () => undefined,
);
