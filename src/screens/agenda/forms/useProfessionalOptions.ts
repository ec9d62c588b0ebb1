import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useAppointmentRange} from '../../../hooks/useAppointmentRange';
import type {Catalog} from '../../../hooks/useCatalog';
import {useFormatter} from '../../../hooks/useFormatter';
import {useNow, useToday} from '../../../hooks/useNow';
import type {Option} from '../../../types/options';
import {joinDetails} from '../../../utils/text';
import {
  type AppointmentValues,
  buildProfessionalOption,
  listBookableProfessionals,
} from './formValues';
import {findWalkInConflict} from './walkInConflict';

/** The form's professionals. For a walk-in, each names the appointment that it would overlap. */
export const useProfessionalOptions = (catalog: Catalog): Option<string>[] => {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const {control} = useFormContext<AppointmentValues>();
  const [isWalkIn, durationMinutes] = useWatch({
    control,
    name: ['isWalkIn', 'durationMinutes'],
  });
  const now = useNow();
  const today = useToday();
  const {data: appointments = []} = useAppointmentRange({
    startDate: today,
    endDate: today,
  });

  const describeConflict = (professionalId: string): string | undefined => {
    const conflict = findWalkInConflict(
      appointments.filter(item => item.professionalId === professionalId),
      now,
      durationMinutes,
    );
    return (
      conflict &&
      t('agenda.form.busy', {
        start: formatTime(conflict.start),
        end: formatTime(conflict.end),
      })
    );
  };

  return listBookableProfessionals(catalog).map(professional => ({
    ...buildProfessionalOption(professional),
    description: joinDetails(
      isWalkIn && describeConflict(professional.id),
      professional.specialty,
    ),
  }));
};
