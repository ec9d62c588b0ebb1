import type {FeatureScreens} from '../../types/navigation';
import JoinWaitlistScreen from './JoinWaitlistScreen';
import RecallsScreen from './RecallsScreen';
import SlotOfferScreen from './SlotOfferScreen';

export const waitlistScreens: FeatureScreens = {
  patient: {JoinWaitlist: JoinWaitlistScreen, SlotOffer: SlotOfferScreen},
  staff: {Recalls: RecallsScreen},
};
