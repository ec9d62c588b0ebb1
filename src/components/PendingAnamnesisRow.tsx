import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PendingAnamnesis} from '../api/generated/api.schemas';
import IconTile from './IconTile';
import ListRow from './ListRow';
import {PENDING_ITEM_STYLES} from './pendingItemStyles';

const PendingAnamnesisRow: FC<{anamnesis: PendingAnamnesis}> = ({
  anamnesis,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, answeredCount, questionCount} = anamnesis;
  return (
    <ListRow
      leading={<IconTile {...PENDING_ITEM_STYLES.anamneses} />}
      title={t('home.pending.anamnesis')}
      subtitle={t('home.pending.answered', {answeredCount, questionCount})}
      onPress={() => navigation.navigate('Anamnesis', {responseId: id})}
    />
  );
};

export default PendingAnamnesisRow;
