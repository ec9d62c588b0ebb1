import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AnamnesisRead} from '../../api/generated/api.schemas';
import AppText from '../AppText';
import Column from '../layout/Column';
import ProgressBar from '../ProgressBar';
import {isAnswered} from './answers';

const AnamnesisProgress: FC<Pick<AnamnesisRead, 'questions' | 'answers'>> = ({
  questions,
  answers,
}) => {
  const {t} = useTranslation();
  const answeredCount = questions.filter(({id}) =>
    isAnswered(answers[id]),
  ).length;
  const label = t('anamnesis.progress', {
    answeredCount,
    questionCount: questions.length,
  });

  return (
    <Column gap="sm">
      <AppText aria-hidden variant="captionStrong" color="secondaryText">
        {label}
      </AppText>
      <ProgressBar progress={answeredCount / questions.length} label={label} />
    </Column>
  );
};

export default AnamnesisProgress;
