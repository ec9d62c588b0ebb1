import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import ChipGroup from '../../components/ChipGroup';
import IconButton from '../../components/IconButton';
import Column from '../../components/layout/Column';
import BottomSheet from '../../components/sheets/BottomSheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {Option} from '../../types/options';
import type {ProfessionalReference} from './grid/columns';
import type {AgendaView} from './useAgendaView';

interface Props {
  view: AgendaView;
  professionals: ProfessionalReference[];
}

const AgendaFilter: FC<Props> = ({view, professionals}) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const isDay = view.mode === 'day';
  const options: Option<string | null>[] = [
    ...(isDay ? [{value: null, label: t('agenda.filter.everyone')}] : []),
    ...professionals.map(({id, name}) => ({value: id, label: name})),
  ];

  return (
    <>
      <IconButton
        icon="filter-variant"
        label={t('agenda.filter.title')}
        tone={isDay && view.professional ? 'primary' : undefined}
        onPress={sheet.open}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('agenda.filter.title')}>
        <Column gap="sm">
          <AppText variant="bodyStrong">{t('booking.professional')}</AppText>
          <ChipGroup
            options={options}
            value={view.professional?.id ?? null}
            onChange={value => {
              sheet.close();
              view.setProfessional(professionals.find(({id}) => id === value));
            }}
          />
        </Column>
        <Column gap="sm">
          <AppText variant="bodyStrong">{t('agenda.filter.cancelled')}</AppText>
          <ChipGroup
            options={[
              {value: false, label: t('agenda.filter.hide')},
              {value: true, label: t('agenda.filter.show')},
            ]}
            value={view.showsCancelled}
            onChange={value => {
              sheet.close();
              view.setShowsCancelled(value);
            }}
          />
        </Column>
      </BottomSheet>
    </>
  );
};

export default AgendaFilter;
