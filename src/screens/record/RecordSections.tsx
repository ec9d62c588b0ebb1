import {type FC, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import type {PatientRead} from '../../api/generated/api.schemas';
import PatientTitleList from '../../components/billing/PatientTitleList';
import PatientDocumentList from '../../components/documents/PatientDocumentList';
import Hero from '../../components/layout/Hero';
import PhotoGallery from '../../components/photos/PhotoGallery';
import PatientPlans from '../../components/plans/PatientPlans';
import AnamnesisSection from './AnamnesisSection';
import AppointmentsSection from './AppointmentsSection';
import ArchivedCard from './ArchivedCard';
import IdentityCard from './IdentityCard';
import RecordShortcuts from './RecordShortcuts';
import SectionChips from './SectionChips';
import type {Section, SectionProps} from './sections';
import TimelineSection from './TimelineSection';

/** Below this height, the shortcuts would push a section's chip under its floating button. */
const MIN_FULL_HEADER_HEIGHT = 640;

const RecordSections: FC<{details: PatientRead}> = ({details}) => {
  const [section, setSection] = useState<Section>('timeline');
  const {height, fontScale} = useWindowDimensions();
  const hasShortcuts =
    section === 'timeline' || height / fontScale >= MIN_FULL_HEADER_HEIGHT;
  const patient = {id: details.id, name: details.name};
  const props: SectionProps = {
    patient,
    header: (
      <>
        <Hero />
        <IdentityCard patient={details} />
        {details.archivedAt ? (
          <ArchivedCard patientId={patient.id} />
        ) : (
          hasShortcuts && <RecordShortcuts patient={patient} />
        )}
        <SectionChips value={section} onChange={setSection} />
      </>
    ),
  };

  switch (section) {
    case 'timeline':
      return (
        <TimelineSection {...props} onOpenPhotos={() => setSection('photos')} />
      );
    case 'anamnesis':
      return <AnamnesisSection {...props} />;
    case 'evaluations':
    case 'documents':
      return <PatientDocumentList key={section} {...props} kind={section} />;
    case 'appointments':
      return <AppointmentsSection {...props} />;
    case 'plans':
      return <PatientPlans {...props} />;
    case 'finances':
      return <PatientTitleList {...props} />;
    case 'photos':
      return <PhotoGallery {...props} />;
  }
};

export default RecordSections;
