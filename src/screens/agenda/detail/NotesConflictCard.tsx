import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Notice from '../../../components/feedback/Notice';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import type {NotesConflict} from './useNotesEditor';

const NotesConflictCard: FC<{conflict: NotesConflict}> = ({conflict}) => {
  const {t} = useTranslation();
  return (
    <Card>
      <Notice
        tone="warning"
        icon="account-edit-outline"
        title={t('agenda.notes.conflict.title')}
      />
      <Column gap="xs">
        <AppText variant="caption" color="secondaryText">
          {t('agenda.notes.conflict.savedVersion')}
        </AppText>
        <AppText variant="reading" selectable>
          {conflict.savedNotes || t('agenda.notes.conflict.erased')}
        </AppText>
      </Column>
      <Column>
        <Button
          variant="tonal"
          label={t('agenda.notes.conflict.keepBoth')}
          onPress={conflict.keepBoth}
        />
        <Button
          variant="text"
          label={t('agenda.notes.conflict.keepDraft')}
          onPress={conflict.keepDraft}
        />
        <Button
          variant="text"
          label={t('agenda.notes.conflict.discardDraft')}
          onPress={conflict.discardDraft}
        />
      </Column>
    </Card>
  );
};

export default NotesConflictCard;
