import type {FeatureScreens} from '../../types/navigation';
import CheckInScreen from './CheckInScreen';
import ReceptionQrScreen from './ReceptionQrScreen';

export const checkinScreens: FeatureScreens = {
  patient: {CheckIn: CheckInScreen},
  staff: {ReceptionQr: ReceptionQrScreen},
};
