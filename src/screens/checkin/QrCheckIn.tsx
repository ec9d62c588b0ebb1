import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useListAppointments} from '../../api/generated/scheduling';
import AppText from '../../components/AppText';
import Notice from '../../components/feedback/Notice';
import IconTile from '../../components/IconTile';
import RowGroup from '../../components/layout/RowGroup';
import ListRow from '../../components/ListRow';
import OptionSheet from '../../components/sheets/OptionSheet';
import {useFormatter} from '../../hooks/useFormatter';
import {useToday} from '../../hooks/useNow';
import {joinDetails} from '../../utils/text';
import ScannerView from './ScannerView';
import {type CheckInRejection, useCheckIn} from './useCheckIn';

interface Props {
  initialAppointmentId?: string;
  isPaused: boolean;
  onCameraError(): void;
}

/** Check-in by scanning, with the choice among today's appointments. */
const QrCheckIn: FC<Props> = ({
  initialAppointmentId,
  isPaused,
  onCameraError,
}) => {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const today = useToday();
  const {data} = useListAppointments({startDate: today, endDate: today});
  const [appointmentId, setAppointmentId] = useState(initialAppointmentId);
  const [rejection, setRejection] = useState<CheckInRejection | null>(null);
  // Set while the sheet is open. `qrPayload` is a scan that waits for the choice.
  const [choice, setChoice] = useState<{qrPayload?: string | null} | null>(
    null,
  );

  const checkIn = useCheckIn(result => {
    setRejection(result);
    AccessibilityInfo.announceForAccessibility(result.title);
    if (result.code === 'appointment_choice_required') {
      setChoice(result.request);
    }
  });

  const options = (data?.items ?? [])
    .filter(({canCheckIn}) => canCheckIn)
    .map(({id, start, service, professionalName}) => ({
      value: id,
      label: joinDetails(formatTime(start), service),
      description: professionalName,
    }));
  const selectedOption = options.find(({value}) => value === appointmentId);
  const hasOtherOption = options.some(option => option !== selectedOption);

  const submitScan = (qrPayload: string, chosenId = appointmentId): void => {
    setRejection(null);
    checkIn.submit({data: {qrPayload, appointmentId: chosenId}});
  };

  const selectAppointment = (chosenId: string): void => {
    setAppointmentId(chosenId);
    setRejection(null);
    if (choice?.qrPayload) {
      submitScan(choice.qrPayload, chosenId);
    }
  };

  return (
    <ScannerView
      isPaused={isPaused || choice !== null}
      isBusy={checkIn.isPending}
      onScan={submitScan}
      onError={onCameraError}>
      {rejection && (
        <Notice
          tone={rejection.code === 'already_checked_in' ? 'info' : 'error'}
          icon={
            rejection.code === 'already_checked_in'
              ? 'check-circle-outline'
              : 'alert-circle-outline'
          }
          title={rejection.title}
          message={rejection.hint}
        />
      )}
      {options.length > 0 && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="calendar-check-outline" />}
            title={selectedOption?.label ?? t('checkin.choice.title')}
            subtitle={selectedOption?.description}
            trailing={
              hasOtherOption && (
                <AppText variant="bodyStrong" color="primary">
                  {t('checkin.choice.open')}
                </AppText>
              )
            }
            onPress={hasOtherOption ? () => setChoice({}) : undefined}
          />
        </RowGroup>
      )}
      <OptionSheet
        isOpen={choice !== null}
        onClose={() => setChoice(null)}
        title={t('checkin.choice.title')}
        options={options}
        value={appointmentId}
        onSelect={selectAppointment}
      />
    </ScannerView>
  );
};

export default QrCheckIn;
