import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {WaitlistEntryRead} from '../../api/generated/api.schemas';
import IconTile from '../../components/IconTile';
import RowGroup from '../../components/layout/RowGroup';
import SectionHeader from '../../components/layout/SectionHeader';
import ListRow from '../../components/ListRow';
import {usePreferenceLabels} from '../../components/waitlist/usePreferenceLabels';
import {getShortName} from '../../utils/names';
import {joinDetails} from '../../utils/text';

const WaitlistEntries: FC<{entries: WaitlistEntryRead[]}> = ({entries}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {describePreferences} = usePreferenceLabels();

  return (
    <>
      <SectionHeader title={t('waitlist.title')} />
      <RowGroup>
        {entries.map(entry => (
          <ListRow
            key={entry.id}
            leading={<IconTile icon="bell-ring-outline" tone="success" />}
            title={joinDetails(
              entry.service,
              getShortName(entry.professionalName),
            )}
            subtitle={describePreferences(entry)}
            onPress={() =>
              navigation.navigate('JoinWaitlist', {
                professionalId: entry.professionalId,
                serviceId: entry.serviceId,
                appointmentId: entry.appointmentId ?? undefined,
              })
            }
          />
        ))}
      </RowGroup>
    </>
  );
};

export default WaitlistEntries;
