import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AnamnesisRead} from '../../api/generated/api.schemas';
import AnamnesisProgress from '../../components/anamnesis/AnamnesisProgress';
import AnswerRow from '../../components/anamnesis/AnswerRow';
import AppText from '../../components/AppText';
import Notice from '../../components/feedback/Notice';
import IconTile from '../../components/IconTile';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Hero from '../../components/layout/Hero';
import Row from '../../components/layout/Row';
import RowGroup from '../../components/layout/RowGroup';
import {useFormatter} from '../../hooks/useFormatter';

const AnamnesisAnswers: FC<{response: AnamnesisRead}> = ({response}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {questions, answers, submittedAt} = response;

  return (
    <>
      <Hero />
      <Card>
        <Row gap="md">
          <IconTile icon="clipboard-text-outline" />
          <Column fills>
            <AppText role="heading" variant="title">
              {response.name}
            </AppText>
            <AppText color="secondaryText">{response.patientName}</AppText>
          </Column>
        </Row>
        {submittedAt ? (
          <Notice
            tone="success"
            icon="check-circle-outline"
            title={t('anamnesis.submittedOn', {
              date: formatDate(submittedAt, 'shortDate'),
            })}
            message={t('anamnesis.submittedBy', {name: response.submitterName})}
          />
        ) : (
          <>
            <Notice
              tone="info"
              icon="clock-outline"
              title={t('anamnesis.notSubmitted')}
              message={t('anamnesis.notSubmittedHint')}
            />
            <AnamnesisProgress questions={questions} answers={answers} />
          </>
        )}
      </Card>
      <RowGroup>
        {questions.map(question => (
          <AnswerRow
            key={question.id}
            response={response}
            question={question}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default AnamnesisAnswers;
