import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import IconTile from '../../components/IconTile';
import Header from '../../components/layout/Header';
import Hero from '../../components/layout/Hero';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import ListRow from '../../components/ListRow';
import LogoutButton from '../../components/LogoutButton';
import Pill from '../../components/Pill';
import {useAccountRefresh} from '../../hooks/useAccountRefresh';
import {PLATFORM_ICONS} from '../../hooks/useServiceIcon';
import {
  useAccount,
  useOptionalMembership,
  useSelectMembership,
} from '../../state/session';
import type {ScreenProps} from '../../types/navigation';
import {joinDetails} from '../../utils/text';

const ClinicPickerScreen: FC<ScreenProps<'ClinicPicker'>> = ({navigation}) => {
  const {t} = useTranslation();
  const {memberships} = useAccount();
  const activeMembership = useOptionalMembership();
  const selectMembership = useSelectMembership();
  const refetch = useAccountRefresh();

  return (
    <Screen header={<Header title={t('auth.clinicPicker.title')} />}>
      <ScrollContent refetch={refetch}>
        <Hero />
        <RowGroup>
          {memberships.map(({id, clinic, role, patientName, relationship}) => {
            const isActive = id === activeMembership?.id;
            return (
              <ListRow
                key={id}
                leading={
                  relationship && patientName ? (
                    <Avatar name={patientName} />
                  ) : (
                    <IconTile icon={PLATFORM_ICONS[clinic.platform]} />
                  )
                }
                title={clinic.name}
                subtitle={joinDetails(t(`common.role.${role}`), patientName)}
                trailing={
                  isActive ? (
                    <Pill
                      tone="success"
                      icon="check"
                      label={t('auth.clinicPicker.active')}
                    />
                  ) : undefined
                }
                onPress={() =>
                  isActive ? navigation.goBack() : selectMembership(id)
                }
              />
            );
          })}
        </RowGroup>
        {!activeMembership && (
          <>
            <AppText color="secondaryText" isCentered>
              {t('auth.clinicPicker.hint')}
            </AppText>
            <LogoutButton variant="text" />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
};

export default ClinicPickerScreen;
