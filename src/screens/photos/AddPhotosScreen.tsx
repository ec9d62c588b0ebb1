import {type FC, useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import DiscardGuard from '../../components/form/DiscardGuard';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Header from '../../components/layout/Header';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import SectionHeader from '../../components/layout/SectionHeader';
import WriteButton from '../../components/WriteButton';
import {useDevice} from '../../context/DeviceContext';
import {useWrite} from '../../hooks/useWrite';
import type {ScreenProps} from '../../types/navigation';
import PhotoFields, {type PhotoDetails} from './PhotoFields';
import UploadRow from './UploadRow';
import {usePhotoUploads} from './usePhotoUploads';

const AddPhotosScreen: FC<ScreenProps<'AddPhotos'>> = ({navigation, route}) => {
  const {t} = useTranslation();
  const {imagePicker} = useDevice();
  const {uploads, removeUpload, sendUploads} = usePhotoUploads(route.params);
  const form = useForm<PhotoDetails>({
    defaultValues: {teeth: [], isShared: false},
  });
  const submission = useWrite(
    {mutateAsync: sendUploads},
    {form, successMessage: t('photos.upload.added', {count: uploads.length})},
  );
  const hasUnsentPhotos = uploads.some(({status}) => status !== 'uploaded');
  const hasFailure = uploads.some(({status}) => status === 'failed');

  useEffect(() => {
    if (!hasUnsentPhotos) {
      navigation.goBack();
    }
  }, [hasUnsentPhotos, navigation]);

  useEffect(
    () => () => {
      imagePicker.deletePickedImages();
    },
    [imagePicker],
  );

  return (
    <Screen
      header={<Header title={t('photos.add')} />}
      footer={
        <WriteButton
          icon="cloud-upload-outline"
          label={
            hasFailure
              ? t('common.tryAgain')
              : t('photos.upload.submit', {count: uploads.length})
          }
          isPending={submission.isPending}
          onPress={form.handleSubmit(submission.submit)}
        />
      }>
      <ScrollContent>
        <SectionHeader title={route.params.patient.name} />
        <RowGroup>
          {uploads.map((upload, index) => (
            <UploadRow
              key={upload.id}
              upload={upload}
              title={t('photos.upload.title', {number: index + 1})}
              canRemove={!submission.isPending}
              onRemove={() => removeUpload(upload.id)}
            />
          ))}
        </RowGroup>
        <Card>
          <Column gap="lg">
            <PhotoFields control={form.control} />
          </Column>
        </Card>
      </ScrollContent>
      <DiscardGuard hasUnsavedInput={hasUnsentPhotos} />
    </Screen>
  );
};

export default AddPhotosScreen;
