import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AnamnesisRead, Question} from '../../api/generated/api.schemas';
import {useMembership} from '../../state/session';
import {spacing} from '../../theme/tokens';
import {joinDetails} from '../../utils/text';
import AppText from '../AppText';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Pill from '../Pill';
import {getTextAnswer} from './answers';

interface Props {
  response: AnamnesisRead;
  question: Question;
}

const AnswerRow: FC<Props> = ({response, question}) => {
  const {t} = useTranslation();
  const isStaff = useMembership().role !== 'patient';
  const answer = response.answers[question.id];
  const answerText = joinDetails(
    typeof answer === 'boolean'
      ? t(answer ? 'anamnesis.yes' : 'anamnesis.no')
      : answer,
    getTextAnswer(response.answers, question.detailsId),
  );

  return (
    <Row accessible style={styles.row}>
      <Column fills>
        <AppText color="secondaryText">{question.text}</AppText>
        {answerText ? (
          <AppText variant="bodyStrong">{answerText}</AppText>
        ) : (
          <AppText>{t('anamnesis.unanswered')}</AppText>
        )}
      </Column>
      {isStaff && response.alertQuestionIds.includes(question.id) && (
        <Pill tone="error" icon="alert" label={t('patients.hasAlerts')} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});

export default AnswerRow;
