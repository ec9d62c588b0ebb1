import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {DocumentRead} from '../../../api/generated/api.schemas';
import IconButton from '../../../components/IconButton';
import Header from '../../../components/layout/Header';
import Row from '../../../components/layout/Row';
import SharePdfButton from '../pdf/SharePdfButton';

const DocumentHeader: FC<{document: DocumentRead}> = ({document}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const source = {path: `/documents/${document.id}/pdf`, title: document.title};

  return (
    <Header
      title={t(`documents.type.${document.type}`)}
      actions={
        <Row gap="xs">
          <IconButton
            icon="file-pdf-box"
            color="onHeader"
            label={t('documents.pdf.open')}
            onPress={() => navigation.navigate('Pdf', source)}
          />
          <SharePdfButton source={source} />
        </Row>
      }
    />
  );
};

export default DocumentHeader;
