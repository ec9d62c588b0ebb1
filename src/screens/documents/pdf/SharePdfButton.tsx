import {useMutation} from '@tanstack/react-query';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../../../components/IconButton';
import {useDevice} from '../../../context/DeviceContext';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useMembership} from '../../../state/session';
import {showToast} from '../../../utils/toast';
import {loadPdfFile, type PdfSource} from './pdfFile';

const SharePdfButton: FC<{source: PdfSource}> = ({source}) => {
  const {t} = useTranslation();
  const {files} = useDevice();
  const membershipId = useMembership().id;
  const getErrorMessage = useErrorMessage();
  const sharing = useMutation({
    mutationFn: async () =>
      files.shareFile(
        await loadPdfFile(files, membershipId, source),
        'application/pdf',
      ),
    onError: error => showToast('error', getErrorMessage(error)),
  });

  return (
    <IconButton
      icon="share-variant-outline"
      color="onHeader"
      label={t('documents.pdf.share')}
      isDisabled={sharing.isPending}
      onPress={sharing.mutate}
    />
  );
};

export default SharePdfButton;
