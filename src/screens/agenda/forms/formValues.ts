import type {
  ProfessionalRead,
  ServiceRead,
} from '../../../api/generated/api.schemas';
import type {Catalog} from '../../../hooks/useCatalog';
import type {Option} from '../../../types/options';
import type {PatientReference} from '../../../types/patients';

/** The fields that booking and moving have in common. */
export interface TimeValues {
  professionalId: string;
  durationMinutes: number;
  date: string;
  time: string;
}

export interface AppointmentValues extends TimeValues {
  patient: PatientReference | null;
  serviceId: string;
  isWalkIn: boolean;
  notes: string;
}

export const buildProfessionalOption = ({
  id,
  name,
  specialty,
}: ProfessionalRead): Option<string> => ({
  value: id,
  label: name,
  description: specialty,
});

export const listBookableProfessionals = ({
  professionals,
}: Catalog): ProfessionalRead[] =>
  professionals.filter(({serviceIds}) => serviceIds.length > 0);

export const listOfferedServices = (
  {professionals, services}: Catalog,
  professionalId: string,
): ServiceRead[] => {
  const professional = professionals.find(({id}) => id === professionalId);
  return services.filter(({id}) => professional?.serviceIds.includes(id));
};

interface Offering {
  professionalId: string;
  serviceId: string;
  durationMinutes: number;
}

/** Returns the requested professional and service where they can be booked, or else the first. */
export const findOffering = (
  catalog: Catalog,
  professionalId: string | null | undefined,
  serviceId: string | undefined,
): Offering | undefined => {
  const professionals = listBookableProfessionals(catalog);
  const professional =
    professionals.find(({id}) => id === professionalId) ?? professionals[0];
  if (!professional) {
    return undefined;
  }
  const services = listOfferedServices(catalog, professional.id);
  const service = services.find(({id}) => id === serviceId) ?? services[0];
  return (
    service && {
      professionalId: professional.id,
      serviceId: service.id,
      durationMinutes: service.durationMinutes,
    }
  );
};
