import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {DocumentRead} from '../../../api/generated/api.schemas';
import {useMembership} from '../../../state/session';
import TimelineStep from '../TimelineStep';

/** What has yet to happen to the document. */
const RemainingSteps: FC<{document: DocumentRead}> = ({document}) => {
  const {t} = useTranslation();
  const isPatient = useMembership().role === 'patient';
  const isDraft = document.status === 'draft';
  const ownStep = document.requiresGuardian ? 'guardian' : 'user';
  const patientStep = isPatient ? ownStep : 'patient';

  return (
    <>
      {document.awaitedParties.includes('issuer') && (
        <TimelineStep
          state="future"
          title={t('documents.timeline.issuer.title')}
          detail={t('documents.timeline.issuer.detail')}
        />
      )}
      {isDraft && !document.withdrawnAt && (
        <TimelineStep
          state="current"
          title={t('documents.timeline.release.title')}
          detail={t('documents.timeline.release.detail')}
        />
      )}
      {document.awaitedParties.includes('patient') && (
        <TimelineStep
          state={isDraft ? 'future' : 'current'}
          title={t(`documents.timeline.${patientStep}.title`)}
          detail={t(`documents.timeline.${patientStep}.detail`)}
        />
      )}
    </>
  );
};

export default RemainingSteps;
