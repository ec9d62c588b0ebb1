import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import {useListRecalls} from '../../../api/generated/waitlist';
import FollowUpSheet from '../../../components/appointments/FollowUpSheet';
import IconTile from '../../../components/IconTile';
import RowGroup from '../../../components/layout/RowGroup';
import ListRow from '../../../components/ListRow';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatter} from '../../../hooks/useFormatter';

const RecallRow: FC<{appointment: AppointmentRead}> = ({appointment}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const sheet = useDisclosure();
  const recall = useListRecalls({appointmentId: appointment.id}).data?.items[0];
  const title = recall
    ? t('waitlist.followUp.recallSet', {
        date: formatDate(recall.dueDate, 'longDate'),
      })
    : t('waitlist.followUp.setRecall');

  return (
    <>
      <RowGroup>
        <ListRow
          title={title}
          subtitle={t(
            recall
              ? 'agenda.detail.changeRecallHint'
              : 'agenda.detail.recallHint',
          )}
          leading={<IconTile icon="calendar-refresh-outline" />}
          onPress={sheet.open}
        />
      </RowGroup>
      {sheet.isOpen && (
        <FollowUpSheet appointment={appointment} onClose={sheet.close} />
      )}
    </>
  );
};

export default RecallRow;
