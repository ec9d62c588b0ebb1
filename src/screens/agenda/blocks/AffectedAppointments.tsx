import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {
  AppointmentRead,
  CreatedBlockRead,
} from '../../../api/generated/api.schemas';
import {useGetAppointment} from '../../../api/generated/scheduling';
import StaffAppointmentCard from '../../../components/appointments/StaffAppointmentCard';
import Button from '../../../components/Button';
import Notice from '../../../components/feedback/Notice';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import {useDayLabel} from '../../../hooks/useDayLabel';
import {spacing} from '../../../theme/tokens';

const AffectedCard: FC<{snapshot: AppointmentRead}> = ({snapshot}) => {
  const getDayLabel = useDayLabel();
  // Reads only the cache, which has the new state once the user has moved or cancelled it.
  const appointment =
    useGetAppointment(snapshot.id, {query: {enabled: false}}).data ?? snapshot;

  return (
    <View style={styles.card}>
      <StaffAppointmentCard
        appointment={appointment}
        timeCaption={getDayLabel(appointment.start)}
        showsProfessional
      />
    </View>
  );
};

/** The appointments that a new block overlaps, for the user to move or cancel. */
const AffectedAppointments: FC<{block: CreatedBlockRead}> = ({block}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      header={<Header title={t('agenda.block.created')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <FlashList
        data={block.affectedAppointments}
        keyExtractor={({id}) => id}
        renderItem={({item}) => <AffectedCard snapshot={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Notice
            tone="warning"
            icon="calendar-alert"
            title={t('agenda.block.affected', {
              count: block.affectedAppointments.length,
            })}
            message={t('agenda.block.affectedHint')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {padding: spacing.lg},
  card: {marginTop: spacing.md},
});

export default AffectedAppointments;
