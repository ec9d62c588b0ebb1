import {type FC, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {
  useSaveAnamnesisDraft,
  useSubmitAnamnesis,
} from '../../api/generated/anamnesis';
import type {AnamnesisRead} from '../../api/generated/api.schemas';
import AnamnesisProgress from '../../components/anamnesis/AnamnesisProgress';
import {type Answers, isAnswered} from '../../components/anamnesis/answers';
import Button from '../../components/Button';
import Notice from '../../components/feedback/Notice';
import Header from '../../components/layout/Header';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import WriteButton from '../../components/WriteButton';
import {useStyles} from '../../context/ThemeContext';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {Draft} from '../../hooks/useDraft';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useWrite} from '../../hooks/useWrite';
import type {Theme} from '../../theme/theme';
import {spacing} from '../../theme/tokens';
import QuestionCard, {type QuestionCardHandle} from './QuestionCard';
import {useLocalAnswers} from './useLocalAnswers';

interface Props {
  response: AnamnesisRead;
  /** Already loaded. */
  draft: Draft<Answers>;
  title: string;
  dataUpdatedAt: number;
}

const AnamnesisForm: FC<Props> = ({response, draft, title, dataUpdatedAt}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {answers, changeAnswer, deleteSentDraft} = useLocalAnswers(
    response.answers,
    draft,
  );
  const isOnline = useIsOnline();
  const confirmation = useDisclosure();
  const [showsErrors, setShowsErrors] = useState(false);
  const firstMissingCard = useRef<QuestionCardHandle>(null);
  const draftUpload = useWrite(useSaveAnamnesisDraft(), {
    successMessage: t('anamnesis.draftSaved'),
    onSuccess: deleteSentDraft,
  });
  const submission = useWrite(useSubmitAnamnesis(), {
    successMessage: t('anamnesis.submission.done'),
  });

  const request = {responseId: response.id, data: {answers}};
  const missingQuestions = response.questions.filter(
    ({id, required}) => required && !isAnswered(answers[id]),
  );

  const validateAnswers = (): void => {
    Keyboard.dismiss();
    setShowsErrors(true);
    if (missingQuestions.length === 0) {
      confirmation.open();
    } else {
      firstMissingCard.current?.reportMissingAnswer();
    }
  };

  return (
    <Screen
      header={<Header title={title} />}
      dataUpdatedAt={dataUpdatedAt}
      footer={
        <Row wraps>
          {isOnline && (
            <Button
              variant="tonal"
              label={t('anamnesis.saveDraft')}
              isPending={draftUpload.isPending}
              onPress={() => draftUpload.submit(request)}
              style={styles.button}
            />
          )}
          <WriteButton
            label={t('anamnesis.submission.action')}
            isPending={submission.isPending}
            onPress={validateAnswers}
            style={styles.button}
          />
        </Row>
      }>
      <View style={styles.progress}>
        <AnamnesisProgress questions={response.questions} answers={answers} />
      </View>
      <ScrollContent>
        <Notice
          tone="primary"
          icon="content-save-check-outline"
          message={t('anamnesis.autosaveHint')}
        />
        {response.questions.map(question => (
          <QuestionCard
            key={question.id}
            ref={question === missingQuestions[0] ? firstMissingCard : null}
            question={question}
            answers={answers}
            hasError={showsErrors && missingQuestions.includes(question)}
            onChange={changeAnswer}
          />
        ))}
      </ScrollContent>
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t('anamnesis.submission.title')}
        message={t('anamnesis.submission.message')}
        confirmLabel={t('anamnesis.submission.confirm')}
        cancelLabel={t('anamnesis.submission.review')}
        isPending={submission.isPending}
        onConfirm={() => submission.submit(request)}
      />
    </Screen>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    progress: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
      backgroundColor: colors.surface,
    },
    button: {flexGrow: 1},
  });

export default AnamnesisForm;
