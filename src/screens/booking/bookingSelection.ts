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
  /** The services of all `professionalOptions`. */
  serviceOptions: ServiceRead[];
}

/**
 * Returns the requested professional and service, or else the first bookable ones.
 * A rescheduled appointment keeps its service. Returns null if nothing can be booked.
 */
export const resolveSelection = (
  {professionals, services}: Catalog,
  {professionalId, serviceId, appointmentId}: RouteParams['BookAppointment'],
): BookingSelection | null => {
  const serviceOptions = services
    .filter(({id}) => !appointmentId || id === serviceId)
    .filter(({id}) =>
      professionals.some(({serviceIds}) => serviceIds.includes(id)),
    );
  const listOfferedServices = ({serviceIds}: ProfessionalRead): ServiceRead[] =>
    serviceOptions.filter(({id}) => serviceIds.includes(id));

  const professionalOptions = professionals.filter(
    option => listOfferedServices(option).length > 0,
  );
  const professional =
    professionalOptions.find(({id}) => id === professionalId) ??
    professionalOptions[0];
  const offeredServices = professional ? listOfferedServices(professional) : [];
  const service =
    offeredServices.find(({id}) => id === serviceId) ?? offeredServices[0];
  return professional && service
    ? {professional, service, professionalOptions, serviceOptions}
    : null;
};

/** Returns a professional who offers `serviceId`, preferring the selected one. */
export const findProfessional = (
  {professional, professionalOptions}: BookingSelection,
  serviceId: string,
): ProfessionalRead | undefined =>
  [professional, ...professionalOptions].find(({serviceIds}) =>
    serviceIds.includes(serviceId),
  );
