/** Carries the open screens over an expired AuthSession, to the same membership's next login. */
import {
  createNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import type {RouteParams} from '../types/navigation';

export const navigationRef = createNavigationContainerRef<RouteParams>();

let savedState: {membershipId: string; state?: InitialState} | null = null;

export const saveNavigationState = (membershipId: string): void => {
  savedState = {membershipId, state: navigationRef.getRootState()};
};

export const getSavedNavigationState = (
  membershipId: string,
): InitialState | undefined =>
  savedState?.membershipId === membershipId ? savedState.state : undefined;

export const clearSavedNavigationState = (): void => {
  savedState = null;
};
