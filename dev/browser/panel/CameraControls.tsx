import type {FC} from 'react';
import dentalClinic from '../../database/demo/dental_clinic.json';
import medicalClinic from '../../database/demo/medical_clinic.json';
import {updateDeviceSettings} from '../device/deviceSettings';
import {ChoiceSetting, TextSetting} from './SettingControls';

const QR_CODES = [
  ...[dentalClinic, medicalClinic].map(({id, name, checkInToken}) => ({
    label: name,
    qrPayload: `prontia:checkin:${id}:${checkInToken}`,
  })),
  {label: 'No code', qrPayload: ''},
];

const CameraControls: FC = () => (
  <fieldset>
    <legend>Camera</legend>
    <ChoiceSetting
      name="cameraPermission"
      label="Permission"
      options={['granted', 'denied', 'blocked', 'unavailable']}
    />
    <TextSetting name="qrPayload" label="QR code in view" />
    <div className="row">
      {QR_CODES.map(({label, qrPayload}) => (
        <button key={label} onClick={() => updateDeviceSettings({qrPayload})}>
          {label}
        </button>
      ))}
    </div>
  </fieldset>
);

export default CameraControls;
