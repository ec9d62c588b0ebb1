import type {VitalSigns} from '../../api/generated/api.schemas';

export type VitalSignName = keyof VitalSigns;

interface VitalSign {
  name: VitalSignName;
  unit: string;
  isDecimal?: boolean;
}

export const VITAL_SIGNS: VitalSign[] = [
  {name: 'systolicMmhg', unit: 'mmHg'},
  {name: 'diastolicMmhg', unit: 'mmHg'},
  {name: 'heartRateBpm', unit: 'bpm'},
  {name: 'oxygenSaturationPercent', unit: '%'},
  {name: 'weightKg', unit: 'kg', isDecimal: true},
  {name: 'heightCm', unit: 'cm', isDecimal: true},
  {name: 'temperatureC', unit: '°C', isDecimal: true},
];
