import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import FollowUpSheet from '../../../components/appointments/FollowUpSheet';
import IconTile from '../../../components/IconTile';
import RowGroup from '../../../components/layout/RowGroup';
import ListRow from '../../../components/ListRow';
import {useDisclosure} from '../../../hooks/useDisclosure';

const RecallRow: FC<{appointment: AppointmentRead}> = ({appointment}) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('waitlist.followUp.setRecall')}
          subtitle={t('agenda.detail.recallHint')}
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
