import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {DocumentRead} from '../../../api/generated/api.schemas';
import {useReleaseDocument} from '../../../api/generated/documents';
import WriteButton from '../../../components/WriteButton';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useWrite} from '../../../hooks/useWrite';
import {useMembership} from '../../../state/session';
import ReleaseSheet from '../ReleaseSheet';

/** Sign and Release, as far as the document allows them. */
const DocumentFooter: FC<{document: DocumentRead}> = ({document}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isStaff = useMembership().role !== 'patient';
  const sheet = useDisclosure();
  const release = useWrite(useReleaseDocument(), {
    successMessage: t('documents.release.success'),
    onSuccess: sheet.close,
  });
  const {id: documentId, canSign, canRelease} = document;
  const hasMissingValues = document.missingValues.length > 0;
  const staffLabel = t(
    canRelease ? 'documents.signAndRelease' : 'documents.signForClinic',
  );

  return (
    <>
      {canSign && (
        <WriteButton
          icon="draw-pen"
          label={isStaff ? staffLabel : t('documents.sign')}
          isDisabled={hasMissingValues}
          onPress={() => navigation.navigate('SignaturePad', {documentId})}
        />
      )}
      {canRelease && (
        <WriteButton
          variant={canSign ? 'text' : 'filled'}
          label={t(
            canSign ? 'documents.release.only' : 'documents.release.action',
          )}
          isDisabled={hasMissingValues}
          onPress={sheet.open}
        />
      )}
      <ReleaseSheet
        sheet={sheet}
        patientName={document.patientName}
        isPending={release.isPending}
        onConfirm={() => release.submit({documentId})}
      />
    </>
  );
};

export default DocumentFooter;
