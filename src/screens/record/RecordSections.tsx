import type {FC} from 'react';
import type {PatientRead} from '../../api/generated/api.schemas';
import PatientTitleList from '../../components/billing/PatientTitleList';
import PatientDocumentList from '../../components/documents/PatientDocumentList';
import Hero from '../../components/layout/Hero';
import ClinicalAlerts from '../../components/patients/ClinicalAlerts';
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

interface Props {
  details: PatientRead;
  section: Section;
  onChange(section: Section): void;
}

/** Only the timeline has the identity card, which would fill a short screen in every section. */
const RecordSections: FC<Props> = ({details, section, onChange}) => {
  const patient = {id: details.id, name: details.name};
  const chips = <SectionChips value={section} onChange={onChange} />;
  const header =
    section === 'timeline' ? (
      <>
        <Hero />
        <IdentityCard patient={details} />
        {details.archivedAt ? (
          <ArchivedCard patientId={patient.id} />
        ) : (
          <RecordShortcuts patient={patient} />
        )}
        {chips}
      </>
    ) : (
      <>
        {chips}
        <ClinicalAlerts alerts={details.alerts} />
      </>
    );
  const props: SectionProps = {patient, header};

  switch (section) {
    case 'timeline':
      return (
        <TimelineSection {...props} onOpenPhotos={() => onChange('photos')} />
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
