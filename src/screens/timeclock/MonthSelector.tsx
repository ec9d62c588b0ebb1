import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import {useFormatter} from '../../hooks/useFormatter';
import {useToday} from '../../hooks/useNow';
import {addMonths, getFirstDate, getMonth} from '../../utils/months';
import {capitalizeFirst} from '../../utils/text';

export interface MonthSelectorProps {
  month: string;
  onChangeMonth(month: string): void;
}

const MonthSelector: FC<MonthSelectorProps> = ({month, onChangeMonth}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const currentMonth = getMonth(useToday());
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        tone="primary"
        label={t('timeclock.timesheet.previousMonth')}
        onPress={() => onChangeMonth(addMonths(month, -1))}
      />
      <Column fills>
        <AppText role="heading" variant="heading" isCentered>
          {capitalizeFirst(formatDate(getFirstDate(month), 'monthYear'))}
        </AppText>
      </Column>
      <IconButton
        icon="chevron-right"
        tone="primary"
        label={t('timeclock.timesheet.nextMonth')}
        isDisabled={month >= currentMonth}
        onPress={() => onChangeMonth(addMonths(month, 1))}
      />
    </Row>
  );
};

export default MonthSelector;
