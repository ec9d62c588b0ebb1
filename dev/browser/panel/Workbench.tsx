import type {FC} from 'react';
import CameraControls from './CameraControls';
import NotificationControls from './NotificationControls';
import {
  BooleanSetting,
  ChoiceSetting,
  NumberSetting,
  TextSetting,
} from './SettingControls';
import TestLogins from './TestLogins';

/** The app in a phone frame, and the controls of its fake device. */
const Workbench: FC = () => (
  <main className="workbench">
    <iframe className="phone" title="Prontia" src="/?framed" />
    <aside className="panel">
      <TestLogins />
      <fieldset>
        <legend>Phone</legend>
        <BooleanSetting name="isAirplaneMode" label="Airplane mode" />
        <BooleanSetting name="isInBackground" label="App in the background" />
        <ChoiceSetting
          name="biometricResult"
          label="Biometrics"
          options={['unavailable', 'verified', 'cancelled', 'failed']}
        />
        <TextSetting name="clipboardText" label="Clipboard" />
      </fieldset>
      <NotificationControls />
      <CameraControls />
      <fieldset>
        <legend>Location</legend>
        <ChoiceSetting
          name="locationPermission"
          label="Permission"
          options={['granted', 'denied', 'blocked']}
        />
        <BooleanSetting name="isLocationPrecise" label="Precise" />
        <ChoiceSetting
          name="locationFailure"
          label="Failure"
          options={['none', 'disabled', 'timeout']}
        />
        <NumberSetting name="lat" label="Latitude" step={0.00045} />
        <NumberSetting name="lng" label="Longitude" step={0.00045} />
        <NumberSetting name="accuracyM" label="Accuracy (m)" step={1} />
      </fieldset>
    </aside>
  </main>
);

export default Workbench;
