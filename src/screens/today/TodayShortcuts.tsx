import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import Shortcuts, {type Shortcut} from '../../components/Shortcuts';
import {useMembership} from '../../state/session';

const TodayShortcuts: FC = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useMembership();

  const reportsShortcut: Shortcut = {
    icon: 'chart-box-outline',
    label: t('reports.title'),
    onPress: () => navigation.navigate('Reports'),
  };
  const walkInShortcut: Shortcut = {
    icon: 'walk',
    label: t('agenda.walkIn'),
    onPress: () => navigation.navigate('AppointmentForm', {isWalkIn: true}),
  };

  return (
    <Shortcuts
      shortcuts={[
        {
          icon: 'clock-check-outline',
          label: t('timeclock.title'),
          onPress: () => navigation.navigate('TimeClock'),
        },
        {
          icon: 'qrcode',
          label: t('checkin.reception.title'),
          onPress: () => navigation.navigate('ReceptionQr'),
        },
        role === 'manager' ? reportsShortcut : walkInShortcut,
      ]}
    />
  );
};

export default TodayShortcuts;
