import {keepPreviousData} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {
  AvailabilityRead,
  GetAvailabilityParams,
} from '../../api/generated/api.schemas';
import {useGetAvailability} from '../../api/generated/scheduling';
import {TRANSIENT_QUERY} from '../../api/queryClient';
import {useFormatter} from '../../hooks/useFormatter';
import {spacing} from '../../theme/tokens';
import {capitalizeFirst} from '../../utils/text';
import AppText from '../AppText';
import CardSkeleton from '../feedback/CardSkeleton';
import EmptyState from '../feedback/EmptyState';
import QueryView from '../feedback/QueryView';
import IconButton from '../IconButton';
import Card from '../layout/Card';
import Row from '../layout/Row';
import DayTile from './DayTile';
import SlotGrid from './SlotGrid';

const MIN_WIDTH_FOR_FIVE_DAYS = 360;

interface Props {
  /** Key the picker by these, so that it reopens on the first free day when they change. */
  criteria: GetAvailabilityParams;
  selectedStart: string | null;
  onSelect(start: string | null): void;
}

/** A page of days with their free slot counts, and the slots of the selected day. */
const SlotPicker: FC<Props> = ({criteria, selectedStart, onSelect}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {width, fontScale} = useWindowDimensions();
  const [startDate, setStartDate] = useState(criteria.startDate);
  const [selectedDate, setSelectedDate] = useState<string>();
  const dayCount = width / fontScale < MIN_WIDTH_FOR_FIVE_DAYS ? 4 : 5;
  const query = useGetAvailability(
    {...criteria, startDate, dayCount},
    {query: {...TRANSIENT_QUERY, placeholderData: keepPreviousData}},
  );

  const showPage = (date: string | null): void => {
    setStartDate(date);
    onSelect(null);
  };

  const selectDate = (date: string): void => {
    setSelectedDate(date);
    onSelect(null);
  };

  const renderAvailability = ({
    days,
    previousStartDate,
    nextStartDate,
  }: AvailabilityRead) => {
    const freeDays = days.filter(day => day.slots.length > 0);
    const selectedDay =
      freeDays.find(day => day.date === selectedDate) ?? freeDays[0];
    const titleDay = selectedDay ?? days[0];
    return (
      <>
        <Card style={styles.daysCard}>
          <Row style={styles.monthRow}>
            <AppText variant="heading" style={styles.month}>
              {titleDay &&
                capitalizeFirst(formatDate(titleDay.date, 'monthYear'))}
            </AppText>
            <IconButton
              icon="chevron-left"
              size={28}
              label={t('booking.previousDays')}
              isDisabled={!previousStartDate}
              onPress={() => showPage(previousStartDate)}
            />
            <IconButton
              icon="chevron-right"
              size={28}
              label={t('booking.nextDays')}
              isDisabled={!nextStartDate}
              onPress={() => showPage(nextStartDate)}
            />
          </Row>
          <Row role="radiogroup">
            {days.map(day => (
              <DayTile
                key={day.date}
                day={day}
                isSelected={day === selectedDay}
                onPress={() => selectDate(day.date)}
              />
            ))}
          </Row>
        </Card>
        <Card>
          {selectedDay ? (
            <SlotGrid
              slots={selectedDay.slots}
              selectedStart={selectedStart}
              onSelect={onSelect}
            />
          ) : (
            <EmptyState
              icon="calendar-search-outline"
              title={t('booking.noSlots')}
              message={t('booking.noSlotsHint')}
            />
          )}
        </Card>
      </>
    );
  };

  return (
    <QueryView
      query={query}
      isInline
      skeleton={
        <>
          <CardSkeleton contentHeight={52} />
          <CardSkeleton contentHeight={160} />
        </>
      }>
      {renderAvailability}
    </QueryView>
  );
};

const styles = StyleSheet.create({
  daysCard: {gap: spacing.xs, paddingTop: spacing.xs},
  monthRow: {gap: 0, marginRight: -spacing.md},
  month: {flex: 1},
});

export default SlotPicker;
