import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useDeleteDocument} from '../../../api/generated/documents';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useWrite} from '../../../hooks/useWrite';

const DeleteDraftRow: FC<{documentId: string}> = ({documentId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const deletion = useWrite(useDeleteDocument(), {
    successMessage: t('documents.deletion.success'),
    onSuccess: () => {
      sheet.close();
      navigation.goBack();
    },
  });

  return (
    <>
      <ListRow
        leading={<IconTile icon="trash-can-outline" tone="error" />}
        title={t('documents.deletion.action')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('documents.deletion.title')}
        message={t('documents.deletion.message')}
        confirmLabel={t('documents.deletion.action')}
        isDestructive
        isPending={deletion.isPending}
        onConfirm={() => deletion.submit({documentId})}
      />
    </>
  );
};

export default DeleteDraftRow;
