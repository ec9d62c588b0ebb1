import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  DocumentRead,
  SignatureRead,
} from '../../../api/generated/api.schemas';
import {useFormatter} from '../../../hooks/useFormatter';
import {joinDetails} from '../../../utils/text';
import TimelineStep, {type TimelineStepProps} from '../TimelineStep';

const COORDINATE_DIGIT_COUNT = 5;

type PastStep = Pick<TimelineStepProps, 'state' | 'title'> & {
  instant: string;
  note?: string | null;
};

/** What has happened to the document, in time order. */
const PastSteps: FC<{document: DocumentRead}> = ({document}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const {signatures, releasedAt, acceptedAt, withdrawnAt} = document;

  const describeLocation = ({lat, lng, isAtClinic}: SignatureRead): string => {
    if (lat === null || lng === null) {
      return t('documents.timeline.noLocation');
    }
    return isAtClinic
      ? t('documents.timeline.atClinic')
      : [lat, lng]
          .map(value => value.toFixed(COORDINATE_DIGIT_COUNT))
          .join(', ');
  };

  const steps = signatures.map((signature): PastStep => ({
    state: 'complete',
    title: t('documents.timeline.signedBy', {name: signature.signerName}),
    instant: signature.signedAt,
    note: describeLocation(signature),
  }));
  if (releasedAt) {
    steps.push({
      state: 'complete',
      title: t('documents.timeline.released'),
      instant: releasedAt,
    });
  }
  if (acceptedAt) {
    steps.push({
      state: 'complete',
      title: t('documents.status.accepted'),
      instant: acceptedAt,
    });
  }
  if (withdrawnAt) {
    steps.push({
      state: 'cancelled',
      title: t('documents.timeline.withdrawn'),
      instant: withdrawnAt,
      note: document.withdrawalReason,
    });
  }

  return steps
    .sort((left, right) => Date.parse(left.instant) - Date.parse(right.instant))
    .map(({instant, note, ...step}, index) => (
      <TimelineStep
        key={index}
        {...step}
        detail={joinDetails(formatDateTime(instant, 'shortDate'), note)}
      />
    ));
};

export default PastSteps;
