import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useListAnamnesesInfinite} from '../../api/generated/anamnesis';
import {PAGED_QUERY} from '../../api/queryClient';
import AnamnesisCard from '../../components/anamnesis/AnamnesisCard';
import EmptyState from '../../components/feedback/EmptyState';
import FloatingButton, {
  FLOATING_BUTTON_CLEARANCE,
} from '../../components/FloatingButton';
import PagedList from '../../components/PagedList';
import {useDisclosure} from '../../hooks/useDisclosure';
import RequestAnamnesisSheet from './RequestAnamnesisSheet';
import type {SectionProps} from './sections';

const AnamnesisSection: FC<SectionProps> = ({patient, header}) => {
  const {t} = useTranslation();
  const requestSheet = useDisclosure();
  const query = useListAnamnesesInfinite(
    {patientId: patient.id},
    {query: PAGED_QUERY},
  );

  return (
    <>
      <PagedList
        query={query}
        layout="cards"
        header={header}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        renderItem={response => <AnamnesisCard response={response} />}
        emptyState={
          <EmptyState
            icon="clipboard-text-outline"
            title={t('anamnesis.empty.title')}
            message={t('anamnesis.empty.staff')}
          />
        }
      />
      <FloatingButton
        icon="plus"
        label={t('anamnesis.request.action')}
        onPress={requestSheet.open}
      />
      {requestSheet.isOpen && (
        <RequestAnamnesisSheet patient={patient} onClose={requestSheet.close} />
      )}
    </>
  );
};

export default AnamnesisSection;
