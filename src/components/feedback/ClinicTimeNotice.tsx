import {format} from 'date-fns/format';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import Notice from './Notice';

/** Appears only if the phone's UTC offset differs from the clinic's. */
const ClinicTimeNotice: FC = () => {
  const {t} = useTranslation();
  const now = useNow();
  const clinicTime = useFormatter().formatTime(now);
  if (clinicTime === format(now, 'HH:mm')) {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon="earth"
      message={t('common.clinicTime', {time: clinicTime})}
    />
  );
};

export default ClinicTimeNotice;
