import {useNavigation} from '@react-navigation/native';
import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanRead} from '../../api/generated/api.schemas';
import {usePlanList} from '../../api/planQueries';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useMembership} from '../../state/session';
import type {PatientReference} from '../../types/patients';
import Button from '../Button';
import EmptyState from '../feedback/EmptyState';
import FloatingButton, {FLOATING_BUTTON_CLEARANCE} from '../FloatingButton';
import PagedList from '../PagedList';
import PlanAppointmentSheet from './PlanAppointmentSheet';
import PlanCard from './PlanCard';
import ToothHistoryCard from './ToothHistoryCard';

interface Props {
  patient: PatientReference;
  /** The appointment that new plans belong to. Without it, this is the record's section. */
  appointmentId?: string;
  header?: ReactNode;
}

/** A scrolling list of all of a patient's plans, for staff. */
const PatientPlans: FC<Props> = ({patient, appointmentId, header}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isDental = useMembership().clinic.platform === 'dental';
  const appointmentSheet = useDisclosure();
  const query = usePlanList({patientId: patient.id});
  const hasPlans = Boolean(query.data?.pages[0]?.items.length);
  const hasChart = isDental && hasPlans && !appointmentId;

  const openEditor = (id: string): void =>
    navigation.navigate('NewPlan', {patient, appointmentId: id});

  const startPlan = (): void =>
    appointmentId ? openEditor(appointmentId) : appointmentSheet.open();

  const getSectionTitle = (plan: PlanRead): string =>
    t(
      plan.appointmentId === appointmentId
        ? 'plans.thisAppointment'
        : 'plans.otherAppointments',
    );

  return (
    <>
      <PagedList
        query={query}
        layout="cards"
        header={
          hasChart ? (
            <>
              {header}
              <ToothHistoryCard patientId={patient.id} />
            </>
          ) : (
            header
          )
        }
        bottomPadding={hasPlans ? FLOATING_BUTTON_CLEARANCE : 0}
        getSectionTitle={appointmentId ? getSectionTitle : undefined}
        renderItem={plan => <PlanCard plan={plan} />}
        emptyState={
          <EmptyState
            icon="clipboard-list-outline"
            title={t('plans.empty.title')}
            message={t('plans.empty.staff')}>
            <Button icon="plus" label={t('plans.new')} onPress={startPlan} />
          </EmptyState>
        }
      />
      {hasPlans && (
        <FloatingButton
          icon="plus"
          label={t('plans.new')}
          onPress={startPlan}
        />
      )}
      {appointmentSheet.isOpen && (
        <PlanAppointmentSheet
          patient={patient}
          onSelect={openEditor}
          onClose={appointmentSheet.close}
        />
      )}
    </>
  );
};

export default PatientPlans;
