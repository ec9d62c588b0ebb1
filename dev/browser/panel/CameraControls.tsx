import type {FC} from 'react';
import {ChoiceSetting, TextSetting} from './SettingControls';

const CameraControls: FC = () => (
  <fieldset>
    <legend>Camera</legend>
    <ChoiceSetting
      name="cameraPermission"
      label="Permission"
      options={['granted', 'denied', 'blocked', 'unavailable']}
    />
    <TextSetting name="qrPayload" label="QR code in view" />
  </fieldset>
);

export default CameraControls;
