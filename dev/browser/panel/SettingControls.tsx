import type {FC, ReactNode} from 'react';
import {
  type DeviceSettings,
  updateDeviceSettings,
  useDeviceSettings,
} from '../device/deviceSettings';

type SettingName<Value> = {
  [Name in keyof DeviceSettings]: DeviceSettings[Name] extends Value
    ? Name
    : never;
}[keyof DeviceSettings];

interface Props<Name> {
  name: Name;
  label: string;
}

export const BooleanSetting: FC<Props<SettingName<boolean>>> = ({
  name,
  label,
}) => (
  <label>
    {label}
    <input
      type="checkbox"
      checked={useDeviceSettings()[name]}
      onChange={({target}) => updateDeviceSettings({[name]: target.checked})}
    />
  </label>
);

export const NumberSetting: FC<Props<SettingName<number>> & {step: number}> = ({
  name,
  label,
  step,
}) => (
  <label>
    {label}
    <input
      type="number"
      step={step}
      value={useDeviceSettings()[name]}
      onChange={({target}) =>
        updateDeviceSettings({[name]: Number(target.value)})
      }
    />
  </label>
);

export const TextSetting: FC<Props<SettingName<string>>> = ({name, label}) => (
  <label>
    {label}
    <input
      value={useDeviceSettings()[name]}
      onChange={({target}) => updateDeviceSettings({[name]: target.value})}
    />
  </label>
);

export const ChoiceSetting = <Name extends SettingName<string>>({
  name,
  label,
  options,
}: Props<Name> & {options: DeviceSettings[Name][]}): ReactNode => (
  <label>
    {label}
    <select
      value={useDeviceSettings()[name]}
      onChange={({target}) => updateDeviceSettings({[name]: target.value})}>
      {options.map(option => (
        <option key={option}>{option}</option>
      ))}
    </select>
  </label>
);
