import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AnamnesisStatus} from '../../api/generated/api.schemas';
import Pill from '../Pill';

const AnamnesisStatusPill: FC<{status: AnamnesisStatus}> = ({status}) => {
  const {t} = useTranslation();
  return (
    <Pill
      tone={status === 'submitted' ? 'success' : 'info'}
      label={t(`anamnesis.status.${status}`)}
    />
  );
};

export default AnamnesisStatusPill;
