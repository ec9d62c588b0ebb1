import type {FC} from 'react';
import type {ServiceRead} from '../../../api/generated/api.schemas';
import {useListServices} from '../../../api/generated/clinics';
import ChipGroup from '../../../components/ChipGroup';
import {useFormatter} from '../../../hooks/useFormatter';
import {joinDetails, normalizeText} from '../../../utils/text';

interface Props {
  /** What the procedure field holds. */
  text: string;
  onSelect(service: ServiceRead): void;
}

/** The clinic's services that match `text`, or all of them once one is chosen. */
const ServiceSuggestions: FC<Props> = ({text, onSelect}) => {
  const {formatMoney} = useFormatter();
  const services = useListServices().data?.items ?? [];
  const selectedService = services.find(({name}) => name === text);
  const suggestions = services.filter(
    ({name}) =>
      selectedService ||
      normalizeText(name).includes(normalizeText(text.trim())),
  );

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipGroup
      isScrollable
      options={suggestions.map(service => ({
        value: service,
        label: joinDetails(
          service.name,
          service.price && formatMoney(service.price),
        ),
      }))}
      value={selectedService}
      onChange={onSelect}
    />
  );
};

export default ServiceSuggestions;
