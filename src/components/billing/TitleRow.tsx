import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import type {TitleRead, TitleStatus} from '../../api/generated/api.schemas';
import {useFormatter} from '../../hooks/useFormatter';
import type {IconName} from '../../types/icons';
import {joinDetails} from '../../utils/text';
import IconTile from '../IconTile';
import AmountRow from './AmountRow';
import {getDisplayAmount, TITLE_TONES} from './titleStatus';
import {useTitleLabels} from './useTitleLabels';

const STATUS_ICONS: Record<TitleStatus, IconName> = {
  open: 'barcode',
  overdue: 'barcode',
  paid: 'check',
  cancelled: 'cancel',
};

interface Props {
  title: TitleRead;
  /** For a list of several patients' titles. */
  showsPatient?: boolean;
  /** Leaves room for an action beside the row. */
  isAmountInCaption?: boolean;
}

/** A row of a RowGroup or a PagedList that opens the title. */
const TitleRow: FC<Props> = ({title, showsPatient, isAmountInCaption}) => {
  const navigation = useNavigation();
  const {formatMoney} = useFormatter();
  const {getName, describeDueDate, describeStatus} = useTitleLabels();
  const amount = formatMoney(getDisplayAmount(title));

  return (
    <AmountRow
      name={showsPatient ? title.patientName : getName(title)}
      amount={isAmountInCaption ? undefined : amount}
      caption={joinDetails(
        showsPatient && getName(title),
        isAmountInCaption && amount,
        !showsPatient && title.status === 'overdue' && describeDueDate(title),
        describeStatus(title),
      )}
      leading={
        <IconTile
          icon={STATUS_ICONS[title.status]}
          tone={TITLE_TONES[title.status]}
        />
      }
      onPress={() => navigation.navigate('Title', {titleId: title.id})}
    />
  );
};

export default TitleRow;
