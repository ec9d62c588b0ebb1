import type {FeatureScreens} from '../../types/navigation';
import BillingScreen from './BillingScreen';
import MyFinancesScreen from './MyFinancesScreen';
import NewTitleScreen from './NewTitleScreen';
import TitleScreen from './TitleScreen';

export const billingScreens: FeatureScreens = {
  patient: {MyFinances: MyFinancesScreen, Title: TitleScreen},
  staff: {Billing: BillingScreen, NewTitle: NewTitleScreen, Title: TitleScreen},
};
