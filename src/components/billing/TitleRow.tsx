import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {TitleRead, TitleStatus} from '../../api/generated/api.schemas';
import {useFormatter} from '../../hooks/useFormatter';
import {spacing} from '../../theme/tokens';
import type {IconName} from '../../types/icons';
import {joinDetails} from '../../utils/text';
import AppText from '../AppText';
import IconTile from '../IconTile';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Touchable from '../Touchable';
import {getDisplayAmount, TITLE_TONES} from './titleStatus';
import {useTitleLabels} from './useTitleLabels';

const STATUS_ICONS: Record<TitleStatus, IconName> = {
  open: 'barcode',
  overdue: 'barcode',
  paid: 'check',
  cancelled: 'cancel',
};

/** An amount that would leave the name less than this moves below it. */
const MIN_NAME_WIDTH = 96;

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
    <Touchable
      onPress={() => navigation.navigate('Title', {titleId: title.id})}
      style={styles.row}>
      <IconTile
        icon={STATUS_ICONS[title.status]}
        tone={TITLE_TONES[title.status]}
      />
      <Column fills>
        <Row wraps style={styles.firstLine}>
          <AppText variant="bodyStrong" style={styles.name}>
            {showsPatient ? title.patientName : getName(title)}
          </AppText>
          {!isAmountInCaption && (
            <AppText variant="bodyStrong" isTabular>
              {amount}
            </AppText>
          )}
        </Row>
        <AppText variant="caption" color="secondaryText">
          {joinDetails(
            showsPatient && getName(title),
            isAmountInCaption && amount,
            !showsPatient &&
              title.status === 'overdue' &&
              describeDueDate(title),
            describeStatus(title),
          )}
        </AppText>
      </Column>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  firstLine: {alignItems: 'flex-start', rowGap: 0},
  name: {flexGrow: 1, flexBasis: MIN_NAME_WIDTH},
});

export default TitleRow;
