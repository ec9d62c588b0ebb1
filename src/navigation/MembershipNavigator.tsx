import {type FC, useEffect} from 'react';
import type {MembershipRead} from '../api/generated/api.schemas';
import {subscribeToAuthEvents} from '../api/tokenRefresh';
import MembershipProvider from '../state/MembershipProvider';
import NavigationRoot from './NavigationRoot';
import {
  clearSavedNavigationState,
  getSavedNavigationState,
  navigationRef,
  saveNavigationState,
} from './navigationState';
import PatientNavigator from './PatientNavigator';
import StaffNavigator from './StaffNavigator';

const MembershipNavigator: FC<{membership: MembershipRead}> = ({
  membership,
}) => {
  const {id, clinicId, role} = membership;

  useEffect(
    () =>
      subscribeToAuthEvents(event => {
        if (event.type === 'expired') {
          saveNavigationState(id);
        }
      }),
    [id],
  );

  return (
    <MembershipProvider clinicId={clinicId} membershipId={id}>
      <NavigationRoot
        ref={navigationRef}
        initialState={getSavedNavigationState(id)}
        onReady={clearSavedNavigationState}>
        {role === 'patient' ? <PatientNavigator /> : <StaffNavigator />}
      </NavigationRoot>
    </MembershipProvider>
  );
};

export default MembershipNavigator;
