import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import FloatingButton from '../../components/FloatingButton';
import ActionSheet from '../../components/sheets/ActionSheet';
import {useDisclosure} from '../../hooks/useDisclosure';

interface Props {
  date: string;
  professionalId: string | undefined;
}

const AddMenu: FC<Props> = ({date, professionalId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const menu = useDisclosure();

  return (
    <>
      <FloatingButton icon="plus" label={t('agenda.add')} onPress={menu.open} />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t('agenda.add')}
        actions={[
          {
            icon: 'calendar-plus',
            label: t('agenda.newAppointment'),
            onPress: () =>
              navigation.navigate('AppointmentForm', {date, professionalId}),
          },
          {
            icon: 'walk',
            label: t('agenda.walkIn'),
            onPress: () =>
              navigation.navigate('AppointmentForm', {
                isWalkIn: true,
                professionalId,
              }),
          },
          {
            icon: 'lock-outline',
            label: t('agenda.block.title'),
            onPress: () =>
              navigation.navigate('BlockForm', {date, professionalId}),
          },
        ]}
      />
    </>
  );
};

export default AddMenu;
