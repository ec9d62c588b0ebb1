import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AnamnesisRead} from '../../api/generated/api.schemas';
import {useDayLabel} from '../../hooks/useDayLabel';
import {spacing} from '../../theme/tokens';
import RowGroup from '../layout/RowGroup';
import StatusRow from '../StatusRow';
import AnamnesisProgress from './AnamnesisProgress';
import AnamnesisStatusPill from './AnamnesisStatusPill';
import AnswerRow from './AnswerRow';

/** An open form with its progress, or a submitted one with its answers other than "No". */
const AnamnesisCard: FC<{response: AnamnesisRead}> = ({response}) => {
  const navigation = useNavigation();
  const getDayLabel = useDayLabel();
  const {id, status, questions, answers} = response;

  return (
    <RowGroup>
      <StatusRow
        icon="clipboard-text-outline"
        title={response.name}
        subtitle={getDayLabel(response.submittedAt ?? response.createdAt)}
        status={<AnamnesisStatusPill status={status} />}
        onPress={() => navigation.navigate('Anamnesis', {responseId: id})}
      />
      {status === 'draft' ? (
        <View style={styles.progress}>
          <AnamnesisProgress questions={questions} answers={answers} />
        </View>
      ) : (
        questions
          .filter(question => answers[question.id])
          .map(question => (
            <AnswerRow
              key={question.id}
              response={response}
              question={question}
            />
          ))
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  progress: {padding: spacing.lg, paddingTop: spacing.md},
});

export default AnamnesisCard;
