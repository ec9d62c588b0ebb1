import {type FC, useSyncExternalStore} from 'react';
import type {automation} from '../automation';
import {
  notificationStore,
  pressNotification,
} from '../device/fakeNotifications';
import {ChoiceSetting} from './SettingControls';

type AppWindow = Window & {automation: typeof automation};

const emitTestPush = (): Promise<void> =>
  (window.frames[0] as AppWindow).automation.emitTestPush();

const NotificationControls: FC = () => {
  const {notifications} = useSyncExternalStore(
    notificationStore.subscribe,
    notificationStore.getState,
  );
  return (
    <fieldset>
      <legend>Notifications</legend>
      <ChoiceSetting
        name="notificationsPermission"
        label="Permission"
        options={['granted', 'denied', 'blocked']}
      />
      <ChoiceSetting
        name="pushGateway"
        label="Gateway (after a reload)"
        options={['fake', 'inbox']}
      />
      <div className="row">
        Fake gateway
        <button onClick={emitTestPush}>Send a test push</button>
      </div>
      {notifications.map(notification => (
        <div key={notification.id} className="row">
          <div style={{flex: 1}}>
            {notification.title}
            <p>{notification.body}</p>
          </div>
          <button onClick={() => pressNotification(notification)}>
            {notification.timestamp ? 'Tap (scheduled)' : 'Tap'}
          </button>
        </div>
      ))}
    </fieldset>
  );
};

export default NotificationControls;
