import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import type {TitleRead, TitleStatus} from '../../api/generated/api.schemas';
import {useFormatter} from '../../hooks/useFormatter';
import {COMPACT_MAX_FONT_SCALE} from '../../theme/tokens';
import type {IconName} from '../../types/icons';
import {joinDetails} from '../../utils/text';
import AppText from '../AppText';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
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
}

/** A row of a RowGroup or a PagedList that opens the title. */
const TitleRow: FC<Props> = ({title, showsPatient}) => {
  const navigation = useNavigation();
  const {formatMoney} = useFormatter();
  const {getName, describeStatus} = useTitleLabels();

  return (
    <ListRow
      title={showsPatient ? title.patientName : getName(title)}
      subtitle={joinDetails(
        showsPatient && getName(title),
        describeStatus(title),
      )}
      leading={
        <IconTile
          icon={STATUS_ICONS[title.status]}
          tone={TITLE_TONES[title.status]}
        />
      }
      trailing={
        <AppText
          variant="bodyStrong"
          isTabular
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {formatMoney(getDisplayAmount(title))}
        </AppText>
      }
      onPress={() => navigation.navigate('Title', {titleId: title.id})}
    />
  );
};

export default TitleRow;
