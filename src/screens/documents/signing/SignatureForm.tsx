import {type FC, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Switch} from 'react-native-paper';
import type {DocumentRead} from '../../../api/generated/api.schemas';
import {DOCUMENT_ICONS} from '../../../components/documents/documentIcons';
import LocationFailureNotice from '../../../components/feedback/LocationFailureNotice';
import IconTile from '../../../components/IconTile';
import RowGroup from '../../../components/layout/RowGroup';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import ListRow from '../../../components/ListRow';
import BottomSheet from '../../../components/sheets/BottomSheet';
import WriteButton from '../../../components/WriteButton';
import {useMembership} from '../../../state/session';
import SignatureArea from './SignatureArea';
import {useSignatureDraft} from './useSignatureDraft';
import {useSigning} from './useSigning';

interface Props {
  document: DocumentRead;
  header: ReactNode;
  onSigned(): void;
}

const SignatureForm: FC<Props> = ({document, header, onSigned}) => {
  const {t} = useTranslation();
  const isStaff = useMembership().role !== 'patient';
  const [sharesLocation, setSharesLocation] = useState(true);
  const draft = useSignatureDraft(document.id);
  const {submitSignature, isPending, locationFailure, dismissLocationFailure} =
    useSigning(document, draft, onSigned);
  const locationRule = isStaff ? 'required' : 'optional';
  const locationTitle = t(`documents.pad.location.${locationRule}.title`);

  return (
    <Screen
      header={header}
      footer={
        <WriteButton
          label={t('documents.pad.submit')}
          isDisabled={!draft.imageUri}
          isPending={isPending}
          onPress={() => submitSignature(sharesLocation)}
        />
      }>
      <SignatureArea draft={draft} />
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="map-marker-outline" />}
            title={locationTitle}
            subtitle={t(`documents.pad.location.${locationRule}.message`)}
            trailing={
              !isStaff && (
                <Switch
                  accessibilityLabel={locationTitle}
                  value={sharesLocation}
                  onValueChange={setSharesLocation}
                />
              )
            }
          />
          <ListRow
            leading={<IconTile icon={DOCUMENT_ICONS[document.type]} />}
            title={document.title}
            subtitle={
              isStaff
                ? t('documents.onBehalfOf', {name: document.issuerName})
                : t('documents.pad.agreement')
            }
          />
        </RowGroup>
      </ScrollContent>
      {locationFailure && (
        <BottomSheet
          isOpen
          onClose={dismissLocationFailure}
          title={locationTitle}
          footer={
            !isStaff && (
              <WriteButton
                label={t('documents.pad.withoutLocation')}
                onPress={() => submitSignature(false)}
              />
            )
          }>
          <LocationFailureNotice
            failure={locationFailure}
            onRetry={() => submitSignature(true)}
          />
        </BottomSheet>
      )}
    </Screen>
  );
};

export default SignatureForm;
