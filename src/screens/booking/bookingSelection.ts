import type {
  ProfessionalRead,
  ServiceRead,
} from '../../api/generated/api.schemas';
import type {Catalog} from '../../hooks/useCatalog';
import type {RouteParams} from '../../types/navigation';

export interface BookingSelection {
  professional: ProfessionalRead;
  service: ServiceRead;
  professionalOptions: ProfessionalRead[];
  serviceOptions: ServiceRead[];
}

/**
 * Returns the requested professional and service, or the first bookable ones in their place.
 * A rescheduled appointment keeps its service. Returns null if nothing can be booked.
 */
export const resolveSelection = (
  catalog: Catalog,
  {professionalId, serviceId, appointmentId}: RouteParams['BookAppointment'],
): BookingSelection | null => {
  const services = catalog.services.filter(
    ({id}) => !appointmentId || id === serviceId,
  );
  const listOfferedServices = ({serviceIds}: ProfessionalRead): ServiceRead[] =>
    services.filter(({id}) => serviceIds.includes(id));

  const professionalOptions = catalog.professionals.filter(
    option => listOfferedServices(option).length > 0,
  );
  const professional =
    professionalOptions.find(({id}) => id === professionalId) ??
    professionalOptions[0];
  const serviceOptions = professional ? listOfferedServices(professional) : [];
  const service =
    serviceOptions.find(({id}) => id === serviceId) ?? serviceOptions[0];
  return professional && service
    ? {professional, service, professionalOptions, serviceOptions}
    : null;
};
