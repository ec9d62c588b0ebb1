import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {TitleStatus} from '../../api/generated/api.schemas';
import Avatar from '../../components/Avatar';
import ChipGroup from '../../components/ChipGroup';
import IconButton from '../../components/IconButton';
import RowGroup from '../../components/layout/RowGroup';
import ListRow from '../../components/ListRow';
import type {PatientReference} from '../../types/patients';
import {joinDetails} from '../../utils/text';

const STATUSES = [undefined, 'open', 'overdue', 'paid', 'cancelled'] as const;

interface Props {
  status: TitleStatus | undefined;
  onChangeStatus(status: TitleStatus | undefined): void;
  overdueCount: number;
  patient: PatientReference | undefined;
  onClearPatient(): void;
}

const TitleFilters: FC<Props> = ({
  status,
  onChangeStatus,
  overdueCount,
  patient,
  onClearPatient,
}) => {
  const {t} = useTranslation();
  const options = STATUSES.map(value => ({
    value,
    label: joinDetails(
      t(`billing.filter.${value ?? 'all'}`),
      value === 'overdue' && overdueCount > 0 && String(overdueCount),
    ),
  }));

  return (
    <>
      <ChipGroup
        isScrollable
        options={options}
        value={status}
        onChange={onChangeStatus}
      />
      {patient && (
        <RowGroup>
          <ListRow
            overline={t('billing.patient')}
            title={patient.name}
            leading={<Avatar name={patient.name} />}
            trailing={
              <IconButton
                icon="close"
                label={t('billing.filter.clearPatient')}
                onPress={onClearPatient}
              />
            }
          />
        </RowGroup>
      )}
    </>
  );
};

export default TitleFilters;
