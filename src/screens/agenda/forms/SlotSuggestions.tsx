import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useSuggestSlots} from '../../../api/generated/agenda';
import type {
  SlotSuggestionsRead,
  SuggestSlotsParams,
} from '../../../api/generated/api.schemas';
import {TRANSIENT_QUERY} from '../../../api/queryClient';
import SlotGrid from '../../../components/appointments/SlotGrid';
import Notice from '../../../components/feedback/Notice';
import QueryView from '../../../components/feedback/QueryView';
import Skeleton from '../../../components/feedback/Skeleton';
import SectionHeader from '../../../components/layout/SectionHeader';
import {useFormatter} from '../../../hooks/useFormatter';

interface Props {
  criteria: SuggestSlotsParams;
  selectedTime: string;
  onSelect(start: string): void;
}

const SlotSuggestions: FC<Props> = ({criteria, selectedTime, onSelect}) => {
  const {t} = useTranslation();
  const {formatDate, formatTime} = useFormatter();
  const query = useSuggestSlots(criteria, {query: TRANSIENT_QUERY});

  const renderSuggestions = ({date, slots}: SlotSuggestionsRead) => {
    if (slots.length === 0) {
      return (
        <Notice
          tone="warning"
          icon="calendar-search-outline"
          message={t('agenda.form.noFreeTimes')}
        />
      );
    }
    if (date !== criteria.date) {
      return (
        <>
          <Notice
            tone="warning"
            icon="calendar-arrow-right"
            message={t('agenda.form.nextFreeDate', {
              date: formatDate(date, 'longWeekday'),
            })}
          />
          <SlotGrid slots={slots} selectedStart={null} onSelect={onSelect} />
        </>
      );
    }
    const selectedSlot = slots.find(
      ({start}) => formatTime(start) === selectedTime,
    );
    return (
      <SlotGrid
        slots={slots}
        selectedStart={selectedSlot?.start ?? null}
        onSelect={onSelect}
      />
    );
  };

  return (
    <>
      <SectionHeader title={t('agenda.form.freeTimes')} />
      <QueryView query={query} isInline skeleton={<Skeleton height={132} />}>
        {renderSuggestions}
      </QueryView>
    </>
  );
};

export default SlotSuggestions;
