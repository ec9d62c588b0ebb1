import type {FC} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import SelectField from '../../../components/form/SelectField';
import type {Catalog} from '../../../hooks/useCatalog';
import {useServiceIcon} from '../../../hooks/useServiceIcon';
import DurationField from './DurationField';
import {
  type AppointmentValues,
  findOffering,
  listOfferedServices,
} from './formValues';
import {useProfessionalOptions} from './useProfessionalOptions';

/** The professional, one of their services, and a duration that defaults to the service's. */
const OfferingFields: FC<{catalog: Catalog}> = ({catalog}) => {
  const {t} = useTranslation();
  const serviceIcon = useServiceIcon();
  const {control, getValues, setValue} = useFormContext<AppointmentValues>();
  const professionalId = useWatch({control, name: 'professionalId'});
  const professionalOptions = useProfessionalOptions(catalog);

  const applyService = (): void => {
    const offering = findOffering(
      catalog,
      getValues('professionalId'),
      getValues('serviceId'),
    );
    if (offering) {
      setValue('serviceId', offering.serviceId);
      setValue('durationMinutes', offering.durationMinutes);
    }
  };

  const replaceUnofferedService = (): void => {
    const services = listOfferedServices(catalog, getValues('professionalId'));
    if (!services.some(({id}) => id === getValues('serviceId'))) {
      applyService();
    }
  };

  return (
    <>
      <SelectField
        control={control}
        name="professionalId"
        label={t('booking.professional')}
        icon="doctor"
        options={professionalOptions}
        rules={{onChange: replaceUnofferedService}}
      />
      <SelectField
        control={control}
        name="serviceId"
        label={t('booking.service')}
        icon={serviceIcon}
        options={listOfferedServices(catalog, professionalId).map(
          ({id, name, durationMinutes}) => ({
            value: id,
            label: name,
            description: t('common.minutes', {minutes: durationMinutes}),
          }),
        )}
        rules={{onChange: applyService}}
      />
      <DurationField />
    </>
  );
};

export default OfferingFields;
