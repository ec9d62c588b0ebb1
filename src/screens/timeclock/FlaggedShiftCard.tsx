import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {ShiftFlag, ShiftRead} from '../../api/generated/api.schemas';
import {useConfirmShift} from '../../api/generated/timeclock';
import AppText from '../../components/AppText';
import Notice from '../../components/feedback/Notice';
import Card from '../../components/layout/Card';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import WriteButton from '../../components/WriteButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormatter} from '../../hooks/useFormatter';
import {useWrite} from '../../hooks/useWrite';
import {describeShift} from './describeShift';

interface Props {
  shift: ShiftRead;
  flag: ShiftFlag;
  canCorrect: boolean;
}

const FlaggedShiftCard: FC<Props> = ({shift, flag, canCorrect}) => {
  const {t} = useTranslation();
  const times = describeShift(shift, useFormatter());
  const sheet = useDisclosure();
  const confirmation = useWrite(useConfirmShift(), {
    successMessage: t('timeclock.confirmation.saved'),
    onSuccess: sheet.close,
  });

  return (
    <Card>
      <Notice
        tone="warning"
        icon="flag-outline"
        title={t(`timeclock.flags.${flag}`)}
        message={times}
      />
      <AppText color="secondaryText">
        {t(
          canCorrect
            ? `timeclock.flagHints.${flag}`
            : 'timeclock.timesheet.flaggedHint',
        )}
      </AppText>
      {canCorrect && flag === 'too_long' && (
        <WriteButton
          variant="tonal"
          icon="check"
          label={t('timeclock.confirmation.submit')}
          onPress={sheet.open}
        />
      )}
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('timeclock.confirmation.title')}
        message={t('timeclock.confirmation.message', {times})}
        confirmLabel={t('timeclock.confirmation.submit')}
        isPending={confirmation.isPending}
        onConfirm={() => confirmation.submit({entryId: shift.lastEntryId})}
      />
    </Card>
  );
};

export default FlaggedShiftCard;
