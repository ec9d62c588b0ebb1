import type {FC} from 'react';
import {usePatientPrefetch} from '../hooks/usePatientPrefetch';
import BiometricOffer from '../screens/auth/BiometricOffer';
import ReminderScheduler from '../screens/notifications/ReminderScheduler';
import {useInitialPermissionPrompt} from '../screens/notifications/useNotificationPermission';
import {usePushMessages} from '../screens/notifications/usePushMessages';
import {useAccount} from '../state/session';
import {useNotificationNavigation} from './useNotificationNavigation';

/** What runs beside a membership's screens, whichever of them is open. */
const MembershipServices: FC = () => {
  const {memberships} = useAccount();
  usePatientPrefetch();
  usePushMessages();
  useNotificationNavigation();
  useInitialPermissionPrompt();

  return (
    <>
      {memberships
        .filter(({role}) => role === 'patient')
        .map(membership => (
          <ReminderScheduler key={membership.id} membership={membership} />
        ))}
      <BiometricOffer />
    </>
  );
};

export default MembershipServices;
