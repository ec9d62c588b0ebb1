import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Pill from '../../components/Pill';
import {useLiveAppointments} from '../../hooks/useLiveAppointments';

const APPEARANCES = {
  connecting: {tone: 'neutral', icon: 'dots-horizontal'},
  live: {tone: 'success', icon: 'access-point'},
  polling: {tone: 'warning', icon: 'refresh'},
  offline: {tone: 'neutral', icon: 'cloud-off-outline'},
} as const;

const ConnectionPill: FC = () => {
  const {t} = useTranslation();
  const mode = useLiveAppointments();
  return (
    <View aria-live="polite">
      <Pill {...APPEARANCES[mode]} label={t(`flow.mode.${mode}`)} />
    </View>
  );
};

export default ConnectionPill;
