import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {DocumentRead} from '../../../api/generated/api.schemas';
import {useListIssuers} from '../../../api/generated/clinics';
import {useUpdateDocument} from '../../../api/generated/documents';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import OptionSheet from '../../../components/sheets/OptionSheet';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useWrite} from '../../../hooks/useWrite';

/** Chooses the issuer of a draft contract. */
const IssuerRow: FC<{document: DocumentRead}> = ({document}) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const issuers = useListIssuers().data?.items ?? [];
  const update = useWrite(useUpdateDocument());

  return (
    <>
      <ListRow
        leading={<IconTile icon="domain" />}
        overline={t('documents.issue.issuer')}
        title={document.issuerName ?? t('common.form.choose')}
        onPress={issuers.length > 0 ? sheet.open : undefined}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('documents.issue.issuer')}
        options={issuers.map(({id, legalName}) => ({
          value: id,
          label: legalName,
        }))}
        value={document.issuerId}
        onSelect={issuerId =>
          update.submit({documentId: document.id, data: {issuerId}})
        }
      />
    </>
  );
};

export default IssuerRow;
