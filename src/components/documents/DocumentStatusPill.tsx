import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  DocumentRead,
  DocumentStatus,
} from '../../api/generated/api.schemas';
import {useMembership} from '../../state/session';
import type {Tone} from '../../theme/colors';
import type {IconName} from '../../types/icons';
import Row from '../layout/Row';
import Pill from '../Pill';

type DisplayStatus =
  DocumentStatus | 'withdrawn' | 'accepted' | 'awaitingUser' | 'awaitingAnswer';

export const STATUS_APPEARANCES: Record<
  DisplayStatus,
  {tone: Tone; icon: IconName}
> = {
  draft: {tone: 'neutral', icon: 'pencil-outline'},
  released: {tone: 'info', icon: 'eye-outline'},
  pending_signature: {tone: 'warning', icon: 'draw-pen'},
  awaitingUser: {tone: 'warning', icon: 'draw-pen'},
  awaitingAnswer: {tone: 'info', icon: 'clock-outline'},
  signed: {tone: 'success', icon: 'check'},
  accepted: {tone: 'success', icon: 'check'},
  withdrawn: {tone: 'error', icon: 'cancel'},
};

const getDisplayStatus = (
  document: DocumentRead,
  isPatient: boolean,
): DisplayStatus => {
  if (document.withdrawnAt) {
    return 'withdrawn';
  }
  if (document.acceptedAt) {
    return 'accepted';
  }
  if (document.type === 'quote') {
    return 'awaitingAnswer';
  }
  return isPatient && document.canSign ? 'awaitingUser' : document.status;
};

const DocumentStatusPill: FC<{document: DocumentRead}> = ({document}) => {
  const {t} = useTranslation();
  const isPatient = useMembership().role === 'patient';
  const status = getDisplayStatus(document, isPatient);

  // Every document that a patient sees has been released.
  if (isPatient && status === 'released') {
    return null;
  }
  return (
    <Row>
      <Pill
        {...STATUS_APPEARANCES[status]}
        label={t(`documents.status.${status}`)}
      />
    </Row>
  );
};

export default DocumentStatusPill;
