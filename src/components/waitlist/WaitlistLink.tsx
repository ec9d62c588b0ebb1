import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import IconTile from '../IconTile';
import RowGroup from '../layout/RowGroup';
import ListRow from '../ListRow';
import {usePreferenceLabels} from './usePreferenceLabels';
import {useWaitlistEntry, type WaitlistRequest} from './useWaitlistEntry';

/** Invites the patient to the waiting list, or shows that they are on it. */
const WaitlistLink: FC<WaitlistRequest> = request => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {describePreferences} = usePreferenceLabels();
  const entry = useWaitlistEntry(request);
  const invitation = t(
    request.appointmentId ? 'waitlist.askForEarlier' : 'waitlist.askForAny',
  );

  return (
    <RowGroup>
      <ListRow
        leading={
          <IconTile
            icon="bell-ring-outline"
            tone={entry ? 'success' : 'primary'}
          />
        }
        title={entry ? t('waitlist.joined') : invitation}
        subtitle={entry ? describePreferences(entry) : t('waitlist.join')}
        onPress={() => navigation.navigate('JoinWaitlist', request)}
      />
    </RowGroup>
  );
};

export default WaitlistLink;
