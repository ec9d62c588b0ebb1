import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetPatientHome} from '../../api/generated/home';
import ClinicCard from '../../components/ClinicCard';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import ClinicTimeNotice from '../../components/feedback/ClinicTimeNotice';
import QueryView from '../../components/feedback/QueryView';
import IconTile from '../../components/IconTile';
import Greeting from '../../components/layout/Greeting';
import Hero from '../../components/layout/Hero';
import HomeHeader from '../../components/layout/HomeHeader';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import SectionHeader from '../../components/layout/SectionHeader';
import ListRow from '../../components/ListRow';
import Shortcuts from '../../components/Shortcuts';
import {useOpenBooking} from '../../hooks/useOpenBooking';
import {useOpenTab} from '../../hooks/useOpenTab';
import {useServiceIcon} from '../../hooks/useServiceIcon';
import type {ScreenProps} from '../../types/navigation';
import NextAppointmentCard from './NextAppointmentCard';
import NoAppointmentCard from './NoAppointmentCard';
import PendingItemList from './PendingItemList';

const HomeScreen: FC<ScreenProps<'Home'>> = ({navigation}) => {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const serviceIcon = useServiceIcon();
  const openBooking = useOpenBooking();
  const query = useGetPatientHome();

  return (
    <Screen
      header={<HomeHeader onOpenSettings={() => openTab('SettingsTab')} />}
      dataUpdatedAt={query.dataUpdatedAt}>
      <ScrollContent refetch={query.refetch}>
        <Hero>
          <Greeting />
        </Hero>
        <QueryView
          query={query}
          isInline
          skeleton={<CardSkeleton contentHeight={100} />}>
          {({nextAppointment}) =>
            nextAppointment ? (
              <NextAppointmentCard appointment={nextAppointment} />
            ) : (
              <NoAppointmentCard onBook={openBooking} />
            )
          }
        </QueryView>
        <Shortcuts
          shortcuts={[
            {
              icon: 'calendar-plus',
              label: t('home.book'),
              onPress: openBooking,
            },
            {
              icon: serviceIcon,
              label: t('home.treatment'),
              onPress: () => navigation.navigate('MyTreatment'),
            },
            {
              icon: 'account-child-outline',
              label: t('home.family'),
              onPress: () => navigation.navigate('Family'),
            },
          ]}
        />
        {query.data && <PendingItemList items={query.data.pendingItems} />}
        <ClinicTimeNotice />
        <SectionHeader title={t('home.yourClinic')} />
        <ClinicCard>
          {query.data && !query.data.nextAppointment?.canCheckIn && (
            <ListRow
              leading={<IconTile icon="qrcode-scan" />}
              title={t('appointments.checkIn')}
              subtitle={t('home.checkInHint')}
              onPress={() => navigation.navigate('CheckIn', {})}
            />
          )}
          <ListRow
            leading={<IconTile icon="clipboard-text-outline" />}
            title={t('anamnesis.title')}
            subtitle={t('home.anamnesisHint')}
            onPress={() => navigation.navigate('MyAnamneses')}
          />
        </ClinicCard>
      </ScrollContent>
    </Screen>
  );
};

export default HomeScreen;
