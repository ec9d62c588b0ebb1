import type {FC, PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import type {ClinicRead} from '../api/generated/api.schemas';
import {useOpenUrl} from '../hooks/useOpenUrl';
import {useMembership} from '../state/session';
import {buildPhoneUrl, formatPhone} from '../utils/phones';
import IconTile from './IconTile';
import RowGroup from './layout/RowGroup';
import ListRow from './ListRow';

const buildMapUrl = ({lat, lng, name}: ClinicRead): string =>
  Platform.OS === 'ios'
    ? `maps:?ll=${lat},${lng}&q=${encodeURIComponent(name)}`
    : `geo:${lat},${lng}?q=${lat},${lng}`;

/** The active clinic's address and phone, below any rows in `children`. */
const ClinicCard: FC<PropsWithChildren> = ({children}) => {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  const {clinic} = useMembership();
  const {phone} = clinic;

  return (
    <RowGroup>
      {children}
      <ListRow
        leading={<IconTile icon="map-marker-outline" />}
        title={clinic.name}
        subtitle={clinic.address ?? t('appointments.directions')}
        onPress={() => openUrl(buildMapUrl(clinic))}
      />
      {phone ? (
        <ListRow
          leading={<IconTile icon="phone-outline" />}
          title={t('appointments.callClinic')}
          subtitle={formatPhone(phone)}
          onPress={() => openUrl(buildPhoneUrl(phone))}
        />
      ) : null}
    </RowGroup>
  );
};

export default ClinicCard;
