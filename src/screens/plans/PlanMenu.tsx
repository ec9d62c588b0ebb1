import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanRead} from '../../api/generated/api.schemas';
import {useCancelPlan} from '../../api/generated/plans';
import IconButton from '../../components/IconButton';
import ActionSheet, {
  type SheetAction,
} from '../../components/sheets/ActionSheet';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useWrite} from '../../hooks/useWrite';
import {showToast} from '../../utils/toast';

/** The staff's secondary actions on a plan. */
const PlanMenu: FC<{plan: PlanRead}> = ({plan}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const cancelSheet = useDisclosure();
  const cancellation = useWrite(useCancelPlan(), {
    onSuccess: ({titles}) => {
      cancelSheet.close();
      showToast('success', t('plans.cancel.success', {count: titles.length}));
    },
  });

  const actions: (SheetAction | false)[] = [
    plan.canEdit && {
      icon: 'pencil-outline',
      label: t('plans.edit'),
      worksOffline: true,
      onPress: () => navigation.navigate('EditPlan', {planId: plan.id}),
    },
    {
      icon: 'account-outline',
      label: t('plans.openRecord'),
      worksOffline: true,
      onPress: () =>
        navigation.navigate('PatientRecord', {patientId: plan.patientId}),
    },
    plan.canCancel && {
      icon: 'close-circle-outline',
      tone: 'error',
      label: t('plans.cancel.action'),
      onPress: cancelSheet.open,
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        color="onHeader"
        label={t('plans.menu')}
        onPress={menu.open}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={plan.title}
        subtitle={plan.patientName}
        actions={actions.filter(action => action !== false)}
      />
      <ConfirmSheet
        isOpen={cancelSheet.isOpen}
        onClose={cancelSheet.close}
        title={t('plans.cancel.title')}
        message={t(
          plan.titles.length > 0
            ? 'plans.cancel.billedMessage'
            : 'plans.cancel.message',
        )}
        confirmLabel={t('plans.cancel.action')}
        cancelLabel={t('plans.cancel.keep')}
        isDestructive
        isPending={cancellation.isPending}
        onConfirm={() => cancellation.submit({planId: plan.id})}
      />
    </>
  );
};

export default PlanMenu;
