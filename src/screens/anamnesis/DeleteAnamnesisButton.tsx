import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useDeleteAnamnesis} from '../../api/generated/anamnesis';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import WriteButton from '../../components/WriteButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useWrite} from '../../hooks/useWrite';

const DeleteAnamnesisButton: FC<{responseId: string}> = ({responseId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const deletion = useWrite(useDeleteAnamnesis(), {
    successMessage: t('anamnesis.deletion.done'),
    onSuccess: () => {
      sheet.close();
      navigation.goBack();
    },
  });

  return (
    <>
      <WriteButton
        variant="destructive"
        icon="clipboard-remove-outline"
        label={t('anamnesis.deletion.action')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('anamnesis.deletion.title')}
        message={t('anamnesis.deletion.message')}
        confirmLabel={t('anamnesis.deletion.action')}
        isDestructive
        isPending={deletion.isPending}
        onConfirm={() => deletion.submit({responseId})}
      />
    </>
  );
};

export default DeleteAnamnesisButton;
