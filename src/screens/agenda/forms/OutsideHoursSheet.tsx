import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';

interface Props {
  isOpen: boolean;
  isPending: boolean;
  onConfirm(): unknown;
  onClose(): void;
}

const OutsideHoursSheet: FC<Props> = props => {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      title={t('agenda.outsideHours.title')}
      message={t('errors.outside_working_hours')}
      confirmLabel={t('agenda.outsideHours.confirm')}
      cancelLabel={t('common.back')}
    />
  );
};

export default OutsideHoursSheet;
