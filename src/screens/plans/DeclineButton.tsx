import {StackActions, useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanRead} from '../../api/generated/api.schemas';
import {useDeclinePlan} from '../../api/generated/plans';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import WriteButton from '../../components/WriteButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useWrite} from '../../hooks/useWrite';
import {useAudience} from './useAudience';

const DeclineButton: FC<{plan: PlanRead}> = ({plan: {id, quoteDocumentId}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const audience = useAudience();
  const sheet = useDisclosure();
  const decline = useWrite(useDeclinePlan(), {
    successMessage: t('plans.decline.success'),
    // A patient can no longer read the plan or its quote, which may be the previous screen.
    onSuccess: () =>
      audience === 'patient'
        ? navigation.dispatch(StackActions.popToTop())
        : sheet.close(),
  });

  if (!quoteDocumentId) {
    return null;
  }
  return (
    <>
      <WriteButton
        variant="text"
        label={t(`plans.decline.${audience}.action`)}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t(`plans.decline.${audience}.title`)}
        message={t(`plans.decline.${audience}.message`)}
        confirmLabel={t(`plans.decline.${audience}.action`)}
        isDestructive
        isPending={decline.isPending}
        onConfirm={() => decline.submit({planId: id, data: {quoteDocumentId}})}
      />
    </>
  );
};

export default DeclineButton;
