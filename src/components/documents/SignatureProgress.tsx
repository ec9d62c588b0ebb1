import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {DocumentRead} from '../../api/generated/api.schemas';
import {COMPACT_MAX_FONT_SCALE} from '../../theme/tokens';
import AppText from '../AppText';
import Column from '../layout/Column';
import Row from '../layout/Row';
import ProgressBar from '../ProgressBar';

const SignatureProgress: FC<{document: DocumentRead}> = ({document}) => {
  const {t} = useTranslation();
  const signedCount = document.signatures.length;
  const partyCount = signedCount + document.awaitedParties.length;
  const label = t('documents.progress', {signedCount, count: partyCount});

  if (partyCount === 0 || document.withdrawnAt) {
    return null;
  }
  return (
    <Row gap="md">
      <Column fills>
        <ProgressBar progress={signedCount / partyCount} label={label} />
      </Column>
      <AppText
        aria-hidden
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Row>
  );
};

export default SignatureProgress;
