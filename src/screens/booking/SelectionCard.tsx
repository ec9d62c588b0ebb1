import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {ServiceRead} from '../../api/generated/api.schemas';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import RowGroup from '../../components/layout/RowGroup';
import ListRow from '../../components/ListRow';
import OptionSheet from '../../components/sheets/OptionSheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormatter} from '../../hooks/useFormatter';
import {useServiceIcon} from '../../hooks/useServiceIcon';
import {joinDetails} from '../../utils/text';
import {type BookingSelection, findProfessional} from './bookingSelection';

interface Props {
  selection: BookingSelection;
  onChange(ids: {professionalId?: string; serviceId?: string}): void;
}

const SelectionCard: FC<Props> = ({selection, onChange}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const serviceIcon = useServiceIcon();
  const professionalSheet = useDisclosure();
  const serviceSheet = useDisclosure();
  const {professional, service, professionalOptions, serviceOptions} =
    selection;
  const chevron = <Icon name="chevron-down" color="secondaryText" />;

  const formatDuration = ({durationMinutes}: ServiceRead): string =>
    t('common.minutes', {minutes: durationMinutes});

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Avatar name={professional.name} />}
          overline={t('booking.professional')}
          title={professional.name}
          {...(professionalOptions.length > 1 && {
            trailing: chevron,
            onPress: professionalSheet.open,
          })}
        />
        <ListRow
          leading={<IconTile icon={serviceIcon} />}
          overline={t('booking.service')}
          title={joinDetails(service.name, formatDuration(service))}
          {...(serviceOptions.length > 1 && {
            trailing: chevron,
            onPress: serviceSheet.open,
          })}
        />
      </RowGroup>
      <OptionSheet
        isOpen={professionalSheet.isOpen}
        onClose={professionalSheet.close}
        title={t('booking.professional')}
        options={professionalOptions.map(({id, name, specialty}) => ({
          value: id,
          label: name,
          description: specialty,
        }))}
        renderLeading={({label}) => <Avatar name={label} />}
        value={professional.id}
        onSelect={professionalId =>
          onChange({professionalId, serviceId: service.id})
        }
      />
      <OptionSheet
        isOpen={serviceSheet.isOpen}
        onClose={serviceSheet.close}
        title={t('booking.service')}
        options={serviceOptions.map(option => ({
          value: option.id,
          label: option.name,
          description: joinDetails(
            formatDuration(option),
            option.price && formatMoney(option.price),
            !professional.serviceIds.includes(option.id) &&
              findProfessional(selection, option.id)?.name,
          ),
        }))}
        value={service.id}
        onSelect={serviceId =>
          onChange({
            professionalId: findProfessional(selection, serviceId)?.id,
            serviceId,
          })
        }
      />
    </>
  );
};

export default SelectionCard;
