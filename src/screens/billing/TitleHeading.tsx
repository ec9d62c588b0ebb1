import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {TitleRead, TitleStatus} from '../../api/generated/api.schemas';
import AppText from '../../components/AppText';
import {TITLE_TONES} from '../../components/billing/titleStatus';
import {useTitleLabels} from '../../components/billing/useTitleLabels';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import Pill from '../../components/Pill';
import {useFormatter} from '../../hooks/useFormatter';
import type {IconName} from '../../types/icons';
import {joinDetails} from '../../utils/text';

const STATUS_ICONS: Record<TitleStatus, IconName> = {
  open: 'clock-outline',
  overdue: 'alert-circle-outline',
  paid: 'check',
  cancelled: 'cancel',
};

interface Props {
  title: TitleRead;
  showsBalance?: boolean;
}

const TitleHeading: FC<Props> = ({title, showsBalance}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const {getName, describeDueDate} = useTitleLabels();

  return (
    <Column>
      <Row style={styles.firstLine}>
        <AppText variant="heading" style={styles.name}>
          {getName(title)}
        </AppText>
        <Pill
          tone={TITLE_TONES[title.status]}
          icon={STATUS_ICONS[title.status]}
          label={t(`billing.status.${title.status}`)}
        />
      </Row>
      <AppText variant="caption" color="secondaryText">
        {joinDetails(
          showsBalance && formatMoney(title.balance),
          describeDueDate(title),
        )}
      </AppText>
    </Column>
  );
};

const styles = StyleSheet.create({
  firstLine: {alignItems: 'flex-start'},
  name: {flex: 1},
});

export default TitleHeading;
