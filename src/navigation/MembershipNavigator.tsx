import {type FC, useEffect, useState} from 'react';
import type {MembershipRead} from '../api/generated/api.schemas';
import {subscribeToAuthEvents} from '../api/tokenRefresh';
import MembershipProvider from '../state/MembershipProvider';
import MembershipServices from './MembershipServices';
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
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  useEffect(
    () =>
      subscribeToAuthEvents(event => {
        if (event.type === 'expired') {
          saveNavigationState(id);
        }
      }),
    [id],
  );

  const handleReady = (): void => {
    clearSavedNavigationState();
    setIsNavigationReady(true);
  };

  return (
    <MembershipProvider clinicId={clinicId} membershipId={id}>
      <NavigationRoot
        ref={navigationRef}
        initialState={getSavedNavigationState(id)}
        onReady={handleReady}>
        {role === 'patient' ? <PatientNavigator /> : <StaffNavigator />}
        {isNavigationReady && <MembershipServices />}
      </NavigationRoot>
    </MembershipProvider>
  );
};

export default MembershipNavigator;
