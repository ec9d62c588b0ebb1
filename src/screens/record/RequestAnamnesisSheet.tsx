import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useListAnamnesisTemplates,
  useRequestAnamnesis,
} from '../../api/generated/anamnesis';
import ListSkeleton from '../../components/feedback/ListSkeleton';
import Notice from '../../components/feedback/Notice';
import QueryView from '../../components/feedback/QueryView';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import BottomSheet from '../../components/sheets/BottomSheet';
import SheetRows from '../../components/sheets/SheetRows';
import WriteButton from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';
import type {PatientReference} from '../../types/patients';

interface Props {
  patient: PatientReference;
  onClose(): void;
}

/** Open while it is mounted. */
const RequestAnamnesisSheet: FC<Props> = ({patient, onClose}) => {
  const {t} = useTranslation();
  const query = useListAnamnesisTemplates();
  const [selectedId, setSelectedId] = useState<string>();
  const request = useWrite(useRequestAnamnesis(), {
    successMessage: t('anamnesis.request.done'),
    onSuccess: onClose,
  });
  const templateId = selectedId ?? query.data?.items[0]?.id;

  const sendRequest = (): Promise<boolean> =>
    request.submit({
      data: {id: request.requestId, patientId: patient.id, templateId},
    });

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('anamnesis.request.action')}
      subtitle={t('anamnesis.request.hint', {name: patient.name})}
      footer={
        <WriteButton
          label={t('anamnesis.request.confirm')}
          isDisabled={!templateId}
          isPending={request.isPending}
          onPress={sendRequest}
        />
      }>
      <QueryView
        query={query}
        skeleton={<ListSkeleton rowCount={1} />}
        isInline>
        {({items}) =>
          items.length === 0 ? (
            <Notice
              tone="warning"
              icon="clipboard-alert-outline"
              message={t('anamnesis.request.noTemplates')}
            />
          ) : (
            <SheetRows role="radiogroup">
              {items.map(({id, name, questionCount}) => (
                <ListRow
                  key={id}
                  leading={<IconTile icon="clipboard-text-outline" />}
                  title={name}
                  subtitle={t('anamnesis.questions', {count: questionCount})}
                  isSelected={id === templateId}
                  trailing={
                    id === templateId ? (
                      <Icon name="check-circle" />
                    ) : (
                      <Icon name="circle-outline" color="outline" />
                    )
                  }
                  onPress={() => setSelectedId(id)}
                />
              ))}
            </SheetRows>
          )
        }
      </QueryView>
    </BottomSheet>
  );
};

export default RequestAnamnesisSheet;
