import {useNavigation} from '@react-navigation/native';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RecallRead} from '../../api/generated/api.schemas';
import {useDeleteRecall} from '../../api/generated/waitlist';
import ActionSheet, {
  type SheetAction,
} from '../../components/sheets/ActionSheet';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useWrite} from '../../hooks/useWrite';
import {buildPhoneUrl} from '../../utils/phones';

interface Props {
  recall: RecallRead | null;
  onClose(): void;
}

const RecallMenu: FC<Props> = ({recall, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const [recallToDelete, setRecallToDelete] = useState<RecallRead | null>(null);
  const deletion = useWrite(useDeleteRecall(), {
    successMessage: t('waitlist.recalls.removed'),
    onSuccess: () => setRecallToDelete(null),
  });

  const listActions = (selected: RecallRead): SheetAction[] => {
    const {patientId, patientName, patientPhone, professionalId, serviceId} =
      selected;
    const callActions: SheetAction[] = patientPhone
      ? [
          {
            icon: 'phone-outline',
            label: t('waitlist.recalls.call'),
            worksOffline: true,
            onPress: () => openUrl(buildPhoneUrl(patientPhone)),
          },
        ]
      : [];
    return [
      ...callActions,
      {
        icon: 'calendar-plus',
        label: t('waitlist.recalls.book'),
        onPress: () =>
          navigation.navigate('AppointmentForm', {
            patient: {id: patientId, name: patientName},
            professionalId,
            serviceId,
          }),
      },
      {
        icon: 'account-outline',
        label: t('waitlist.recalls.openRecord'),
        worksOffline: true,
        onPress: () => navigation.navigate('PatientRecord', {patientId}),
      },
      {
        icon: 'delete-outline',
        tone: 'error',
        label: t('waitlist.recalls.remove'),
        onPress: () => setRecallToDelete(selected),
      },
    ];
  };

  if (recallToDelete) {
    return (
      <ConfirmSheet
        isOpen
        onClose={() => setRecallToDelete(null)}
        title={t('waitlist.recalls.removeTitle')}
        message={t('waitlist.recalls.removeMessage', {
          name: recallToDelete.patientName,
        })}
        confirmLabel={t('waitlist.recalls.remove')}
        isDestructive
        isPending={deletion.isPending}
        onConfirm={() => deletion.submit({recallId: recallToDelete.id})}
      />
    );
  }
  return (
    recall && (
      <ActionSheet
        isOpen
        onClose={onClose}
        title={recall.patientName}
        subtitle={recall.service}
        actions={listActions(recall)}
      />
    )
  );
};

export default RecallMenu;
