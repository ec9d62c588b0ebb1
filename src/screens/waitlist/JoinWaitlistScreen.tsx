import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useJoinWaitlist} from '../../api/generated/waitlist';
import AppText from '../../components/AppText';
import Notice from '../../components/feedback/Notice';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import {usePreferenceLabels} from '../../components/waitlist/usePreferenceLabels';
import {useWaitlistEntry} from '../../components/waitlist/useWaitlistEntry';
import WriteButton from '../../components/WriteButton';
import {useCatalog} from '../../hooks/useCatalog';
import {useWrite} from '../../hooks/useWrite';
import type {ScreenProps} from '../../types/navigation';
import {DAY_PERIODS, type DayPeriod} from '../../utils/dayPeriods';
import {joinDetails} from '../../utils/text';
import LeaveWaitlistButton from './LeaveWaitlistButton';
import PreferenceCard from './PreferenceCard';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const JoinWaitlistScreen: FC<ScreenProps<'JoinWaitlist'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const {getWeekdayLabel} = usePreferenceLabels();
  const entry = useWaitlistEntry(route.params);
  // Undefined until edited, because `entry` can load after the first render.
  const [editedWeekdays, setWeekdays] = useState<number[]>();
  const [editedPeriods, setPeriods] = useState<DayPeriod[]>();
  const weekdays = editedWeekdays ?? entry?.weekdays ?? [];
  const periods = editedPeriods ?? entry?.periods ?? [];
  const catalog = useCatalog().data;
  const {professionalId, serviceId, appointmentId} = route.params;
  const joining = useWrite(useJoinWaitlist(), {
    successMessage: t('waitlist.joined'),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      header={<Header title={t('waitlist.title')} />}
      footer={
        <WriteButton
          label={t(entry ? 'common.save' : 'waitlist.join')}
          isPending={joining.isPending}
          onPress={() =>
            joining.submit({
              data: {...route.params, id: joining.requestId, weekdays, periods},
            })
          }
        />
      }>
      <ScrollContent>
        <Notice
          tone="primary"
          icon="bell-ring-outline"
          title={joinDetails(
            catalog?.services.find(({id}) => id === serviceId)?.name,
            catalog?.professionals.find(({id}) => id === professionalId)?.name,
          )}
          message={t('waitlist.hint')}
        />
        <PreferenceCard
          title={t('waitlist.days')}
          anyLabel={t('waitlist.anyDay')}
          options={ISO_WEEKDAYS.map(value => ({
            value,
            label: getWeekdayLabel(value),
          }))}
          values={weekdays}
          onChange={setWeekdays}
        />
        <PreferenceCard
          title={t('waitlist.periods')}
          anyLabel={t('waitlist.anyTime')}
          options={DAY_PERIODS.map(value => ({
            value,
            label: t(`common.dayPeriod.${value}`),
          }))}
          values={periods}
          onChange={setPeriods}
        />
        {appointmentId ? (
          <AppText color="secondaryText" isCentered>
            {t('waitlist.earlierHint')}
          </AppText>
        ) : null}
        {entry && (
          <LeaveWaitlistButton
            entryId={entry.id}
            onLeft={() => navigation.goBack()}
          />
        )}
      </ScrollContent>
    </Screen>
  );
};

export default JoinWaitlistScreen;
