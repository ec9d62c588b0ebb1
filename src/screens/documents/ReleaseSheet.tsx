import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import type {Disclosure} from '../../hooks/useDisclosure';

interface Props {
  sheet: Disclosure;
  patientName: string;
  isPending: boolean;
  onConfirm(): unknown;
}

const ReleaseSheet: FC<Props> = ({sheet, patientName, ...confirmProps}) => {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      {...confirmProps}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('documents.release.title', {name: patientName})}
      message={t('documents.release.message')}
      confirmLabel={t('documents.release.confirm')}
    />
  );
};

export default ReleaseSheet;
