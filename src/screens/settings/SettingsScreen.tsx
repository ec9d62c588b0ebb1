import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import IconTile from '../../components/IconTile';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Header from '../../components/layout/Header';
import Hero from '../../components/layout/Hero';
import Row from '../../components/layout/Row';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import SectionHeader from '../../components/layout/SectionHeader';
import ListRow from '../../components/ListRow';
import LogoutButton from '../../components/LogoutButton';
import {useAccount, useMembership} from '../../state/session';
import type {ScreenProps} from '../../types/navigation';
import {joinDetails} from '../../utils/text';
import BiometricsRow from './BiometricsRow';
import LanguageRow from './LanguageRow';
import ThemeRow from './ThemeRow';

const SettingsScreen: FC<ScreenProps<'Settings'>> = ({navigation}) => {
  const {t} = useTranslation();
  const {user} = useAccount();
  const {clinicName, role} = useMembership();

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollContent>
        <Hero />
        <Card>
          <Row gap="md">
            <Avatar name={user.displayName} size={56} />
            <Column fills>
              <AppText variant="title">{user.displayName}</AppText>
              <AppText color="secondaryText">
                {joinDetails(user.login, t(`common.role.${role}`))}
              </AppText>
            </Column>
          </Row>
        </Card>
        <SectionHeader title={t('settings.preferences')} />
        <RowGroup>
          <LanguageRow />
          <ThemeRow />
        </RowGroup>
        <SectionHeader title={t('settings.security')} />
        <RowGroup>
          <BiometricsRow />
          <ListRow
            leading={<IconTile icon="lock-outline" />}
            title={t('auth.newPassword.changeTitle')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            leading={<IconTile icon="email-outline" />}
            title={t('settings.recoveryEmail')}
            onPress={() => navigation.navigate('RecoveryEmail')}
          />
        </RowGroup>
        <SectionHeader title={t('settings.clinic')} />
        <RowGroup>
          <ListRow
            leading={<IconTile icon="swap-horizontal" />}
            title={t('settings.switchClinic')}
            subtitle={clinicName}
            onPress={() => navigation.navigate('ClinicPicker')}
          />
          <ListRow
            leading={<IconTile icon="domain-plus" />}
            title={t('settings.addClinic')}
            onPress={() => navigation.navigate('AddClinic')}
          />
        </RowGroup>
        <LogoutButton variant="destructive" />
      </ScrollContent>
    </Screen>
  );
};

export default SettingsScreen;
