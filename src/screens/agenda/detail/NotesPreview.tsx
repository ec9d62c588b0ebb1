import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import Pill from '../../../components/Pill';

interface Props {
  notes: string | null | undefined;
  hasDraft: boolean;
  onPress(): void;
}

const NotesPreview: FC<Props> = ({notes, hasDraft, onPress}) => {
  const {t} = useTranslation();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon="note-text-outline" />
        <Column fills>
          <AppText variant="caption" color="secondaryText">
            {t('agenda.notes.label')}
          </AppText>
          <AppText numberOfLines={4}>{notes || t('agenda.notes.add')}</AppText>
        </Column>
        {hasDraft ? (
          <Pill tone="warning" label={t('agenda.notes.draft')} />
        ) : (
          <Icon name="chevron-right" color="secondaryText" />
        )}
      </Row>
    </Card>
  );
};

export default NotesPreview;
