import {type FC, type Ref, use, useImperativeHandle, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import type {Question} from '../../api/generated/api.schemas';
import {
  type Answer,
  type Answers,
  getTextAnswer,
} from '../../components/anamnesis/answers';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import FieldMessage from '../../components/form/FieldMessage';
import Input from '../../components/form/Input';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import {ScrollContext} from '../../context/ScrollContext';
import type {Option} from '../../types/options';

const MAX_ANSWER_LENGTH = 4000;

export interface QuestionCardHandle {
  /** Scrolls to the question, and tells a screen reader that it needs an answer. */
  reportMissingAnswer(): void;
}

interface Props {
  ref: Ref<QuestionCardHandle>;
  question: Question;
  answers: Answers;
  hasError: boolean;
  onChange(key: string, answer: Answer): void;
}

const QuestionCard: FC<Props> = ({
  ref,
  question,
  answers,
  hasError,
  onChange,
}) => {
  const {t} = useTranslation();
  const scrollToView = use(ScrollContext);
  const view = useRef<View>(null);
  const {id, text, kind, required, detailsId, detailsPrompt} = question;
  const requiredMessage = t('errors.answer_required');
  const error = hasError ? requiredMessage : undefined;
  const options: Option<Answer>[] =
    kind === 'yes_no'
      ? [
          {value: true, label: t('anamnesis.yes')},
          {value: false, label: t('anamnesis.no')},
        ]
      : question.options.map(option => ({value: option, label: option}));

  useImperativeHandle(ref, () => ({
    reportMissingAnswer: () => {
      AccessibilityInfo.announceForAccessibility(`${requiredMessage}: ${text}`);
      if (view.current) {
        scrollToView(view.current);
      }
    },
  }));

  // A second tap clears an optional answer.
  const selectOption = (value: Answer): void =>
    onChange(id, !required && answers[id] === value ? '' : value);

  return (
    <View ref={view} collapsable={false} role="group" aria-label={text}>
      <Card>
        <View>
          <AppText variant="heading">{text}</AppText>
          {!required && (
            <AppText variant="caption" color="secondaryText">
              {t('anamnesis.optional')}
            </AppText>
          )}
        </View>
        {kind === 'text' ? (
          <Input
            label={t('anamnesis.answer')}
            value={getTextAnswer(answers, id)}
            onChangeText={answer => onChange(id, answer)}
            maxLength={MAX_ANSWER_LENGTH}
            multiline
            error={error}
          />
        ) : (
          <>
            <Row role="radiogroup" wraps>
              {options.map(({value, label}) => (
                <Chip
                  key={label}
                  label={label}
                  isSelected={answers[id] === value}
                  onPress={() => selectOption(value)}
                  style={kind === 'yes_no' ? styles.half : styles.growing}
                />
              ))}
            </Row>
            <FieldMessage error={error} />
          </>
        )}
        {detailsId && detailsPrompt && answers[id] === true ? (
          <Input
            label={detailsPrompt}
            value={getTextAnswer(answers, detailsId)}
            onChangeText={details => onChange(detailsId, details)}
            maxLength={MAX_ANSWER_LENGTH}
            enterKeyHint="done"
          />
        ) : null}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({half: {flex: 1}, growing: {flexGrow: 1}});

export default QuestionCard;
