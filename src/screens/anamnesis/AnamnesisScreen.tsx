import {type FC, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnamnesis} from '../../api/anamnesisQueries';
import {getErrorCode} from '../../api/errors';
import type {Answers} from '../../components/anamnesis/answers';
import Button from '../../components/Button';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import QueryView from '../../components/feedback/QueryView';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import {useDraft} from '../../hooks/useDraft';
import {useMembership} from '../../state/session';
import type {ScreenProps} from '../../types/navigation';
import AnamnesisAnswers from './AnamnesisAnswers';
import AnamnesisForm from './AnamnesisForm';
import DeleteAnamnesisButton from './DeleteAnamnesisButton';

const SKELETON = (
  <>
    <CardSkeleton contentHeight={96} />
    <CardSkeleton contentHeight={44} />
    <CardSkeleton contentHeight={44} />
    <CardSkeleton contentHeight={44} />
  </>
);

const AnamnesisScreen: FC<ScreenProps<'Anamnesis'>> = ({route}) => {
  const {t} = useTranslation();
  const {responseId} = route.params;
  const isPatient = useMembership().role === 'patient';
  const query = useAnamnesis(responseId);
  const draft = useDraft<Answers>(`anamnesis.${responseId}`);
  const [isEditing, setIsEditing] = useState(isPatient);
  const {storedValue, deleteDraft} = draft;

  const response = storedValue === undefined ? undefined : query.data;
  const isClosed =
    response?.status === 'submitted' ||
    getErrorCode(query.error) === 'not_found';
  const isEditable = response !== undefined && !isClosed;

  useEffect(() => {
    if (isClosed) {
      deleteDraft();
    }
  }, [isClosed, deleteDraft]);

  if (isEditable && (isEditing || storedValue)) {
    return (
      <AnamnesisForm
        key={responseId}
        response={response}
        draft={draft}
        title={isPatient ? response.name : response.patientName}
        dataUpdatedAt={query.dataUpdatedAt}
      />
    );
  }
  return (
    <Screen
      header={<Header title={t('anamnesis.title')} />}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        isEditable && (
          <Button
            icon="pencil-outline"
            label={t('anamnesis.fillWithPatient')}
            onPress={() => setIsEditing(true)}
          />
        )
      }>
      <QueryView
        query={{data: response, error: query.error, refetch: query.refetch}}
        skeleton={SKELETON}>
        {loadedResponse => (
          <ScrollContent refetch={query.refetch}>
            <AnamnesisAnswers response={loadedResponse} />
            {isEditable && <DeleteAnamnesisButton responseId={responseId} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default AnamnesisScreen;
