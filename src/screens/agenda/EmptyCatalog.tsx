import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/feedback/EmptyState';
import ScrollContent from '../../components/layout/ScrollContent';

const EmptyCatalog: FC = () => {
  const {t} = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="calendar-account-outline"
        title={t('agenda.noProfessionals')}
        message={t('agenda.noProfessionalsHint')}
      />
    </ScrollContent>
  );
};

export default EmptyCatalog;
