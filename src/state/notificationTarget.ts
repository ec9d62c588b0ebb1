/** A pressed notification waits here until its user and membership are active. */
import {useEffect} from 'react';
import {atom, useRecoilState, useRecoilValue, useSetRecoilState} from 'recoil';
import type {NotificationKind} from '../api/generated/api.schemas';
import {useDevice} from '../context/DeviceContext';
import {useLockedUser} from './appLock';
import {useAuthState, useMembership, useSelectMembership} from './session';

export interface NotificationTarget {
  /** The inbox row. A reminder has none. */
  id?: string;
  membershipId: string;
  kind: NotificationKind | 'appointment_reminder';
  entityId: string;
}

const notificationTargetAtom = atom<NotificationTarget | null>({
  key: 'notificationTarget',
  default: null,
});

/** Returns the `payload` of a LocalNotification that opens this target. */
export const serializeTarget = ({
  id,
  membershipId,
  kind,
  entityId,
}: NotificationTarget): string =>
  JSON.stringify({id, membershipId, kind, entityId});

export const useSetNotificationTarget = (): ((
  target: NotificationTarget | null,
) => void) => useSetRecoilState(notificationTargetAtom);

/** Returns the waiting target, if the active membership can open it now. */
export const useOpenableTarget = (): NotificationTarget | null => {
  const target = useRecoilValue(notificationTargetAtom);
  const membership = useMembership();
  const lockedUser = useLockedUser();
  return target?.membershipId === membership.id && !lockedUser ? target : null;
};

/** Receives notification presses and activates each target's membership. Mounted once. */
export const useNotificationPresses = (): void => {
  const {notifications} = useDevice();
  const [target, setTarget] = useRecoilState(notificationTargetAtom);
  const authState = useAuthState();
  const selectMembership = useSelectMembership();
  const memberships =
    authState.status === 'authenticated' && !authState.isRelocked
      ? authState.account.memberships
      : null;

  useEffect(
    () =>
      notifications.subscribeToPresses(payload =>
        setTarget(JSON.parse(payload)),
      ),
    [notifications, setTarget],
  );

  useEffect(() => {
    if (!target || !memberships) {
      return;
    }
    if (memberships.some(({id}) => id === target.membershipId)) {
      selectMembership(target.membershipId);
    } else {
      setTarget(null);
    }
  }, [target, memberships, selectMembership, setTarget]);
};
