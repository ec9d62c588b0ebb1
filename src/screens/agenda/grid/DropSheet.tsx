import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import SheetRows from '../../../components/sheets/SheetRows';
import {useFormatter} from '../../../hooks/useFormatter';
import {capitalizeFirst} from '../../../utils/text';
import {showToast} from '../../../utils/toast';
import OutsideHoursSheet from '../forms/OutsideHoursSheet';
import {useMove} from '../forms/useMove';
import type {ProfessionalReference} from './columns';

export interface Destination {
  professional: ProfessionalReference;
  start: string;
}

interface Props {
  appointment: AppointmentRead;
  destination: Destination;
  onClose(): void;
}

/** Confirms a drop, because a move notifies the patient. Open while it is mounted. */
const DropSheet: FC<Props> = ({appointment, destination, onClose}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const {professional, start} = destination;
  const move = useMove(appointment.id, message => {
    showToast('error', message);
    onClose();
  });

  const submitMove = async (): Promise<void> => {
    if (await move.submit({professionalId: professional.id, start})) {
      onClose();
    }
  };

  const sheetProps = {
    isOpen: true,
    onClose,
    onConfirm: submitMove,
    isPending: move.isPending,
  };
  if (move.outsideHoursPrompt.isOpen) {
    return <OutsideHoursSheet {...sheetProps} />;
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('agenda.move.question', {name: appointment.patientName})}
      message={t('agenda.move.consequence')}
      confirmLabel={t('agenda.move.title')}>
      <SheetRows>
        <ListRow
          overline={t('agenda.move.from')}
          title={capitalizeFirst(
            formatDateTime(appointment.start, 'shortWeekday'),
          )}
          subtitle={appointment.professionalName}
          leading={<IconTile icon="calendar-blank-outline" tone="neutral" />}
        />
        <ListRow
          overline={t('agenda.move.to')}
          title={capitalizeFirst(formatDateTime(start, 'shortWeekday'))}
          subtitle={professional.name}
          leading={<IconTile icon="calendar-arrow-right" />}
        />
      </SheetRows>
    </ConfirmSheet>
  );
};

export default DropSheet;
