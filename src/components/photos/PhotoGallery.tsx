import {useNavigation} from '@react-navigation/native';
import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AttachmentRead} from '../../api/generated/api.schemas';
import {useListAttachmentsInfinite} from '../../api/generated/attachments';
import {PAGED_QUERY} from '../../api/queryClient';
import {useDayLabel} from '../../hooks/useDayLabel';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {PatientReference} from '../../types/patients';
import {joinDetails} from '../../utils/text';
import Button from '../Button';
import EmptyState from '../feedback/EmptyState';
import FloatingButton, {FLOATING_BUTTON_CLEARANCE} from '../FloatingButton';
import PagedList from '../PagedList';
import WriteButton from '../WriteButton';
import PhotoGridRow from './PhotoGridRow';
import PhotoGridSkeleton from './PhotoGridSkeleton';
import {buildPhotoRows} from './photoRows';
import PhotoSourceSheet from './PhotoSourceSheet';

interface Props {
  /** Omitted when patients view their own photos. */
  patient?: PatientReference;
  /** Limits the gallery to one appointment, which new photos are added to. */
  appointmentId?: string;
  header?: ReactNode;
}

/** A scrolling grid of thumbnails, grouped by appointment. */
const PhotoGallery: FC<Props> = ({patient, appointmentId, header}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getDayLabel = useDayLabel();
  const sourceSheet = useDisclosure();
  const filters = {patientId: patient?.id, appointmentId};
  const audience = patient ? 'staff' : 'patient';

  const getSectionTitle = (photo: AttachmentRead): string =>
    joinDetails(
      getDayLabel(photo.appointmentStart ?? photo.createdAt, 'longDay'),
      photo.appointmentService,
    );

  const query = useListAttachmentsInfinite(filters, {
    query: {
      ...PAGED_QUERY,
      select: ({pages, pageParams}) => {
        const photos = pages.flatMap(page => page.items);
        const items = buildPhotoRows(photos, getSectionTitle);
        return {pages: [{items}], pageParams};
      },
    },
  });
  const photos = query.data?.pages[0]?.items.flatMap(row => row.photos) ?? [];
  const hasFloatingButton = patient !== undefined && photos.length > 0;

  const comparisonButton = photos.some(({label}) => label === 'after') && (
    <Button
      variant="tonal"
      icon="compare"
      label={t('photos.comparison.open')}
      onPress={() =>
        navigation.navigate('PhotoComparison', {patientId: patient?.id})
      }
    />
  );

  return (
    <>
      <PagedList
        query={query}
        layout="cards"
        skeleton={<PhotoGridSkeleton />}
        header={
          (header || comparisonButton) && (
            <>
              {header}
              {comparisonButton}
            </>
          )
        }
        bottomPadding={hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0}
        getSectionTitle={row => row.sectionTitle}
        renderItem={row => (
          <PhotoGridRow
            photos={row.photos}
            onPressPhoto={({id}) =>
              navigation.navigate('PhotoViewer', {...filters, photoId: id})
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="image-multiple-outline"
            title={t('photos.empty.title')}
            message={t(`photos.empty.${audience}`)}>
            {patient && (
              <WriteButton label={t('photos.add')} onPress={sourceSheet.open} />
            )}
          </EmptyState>
        }
      />
      {hasFloatingButton && (
        <FloatingButton
          icon="camera-plus-outline"
          label={t('photos.add')}
          onPress={sourceSheet.open}
        />
      )}
      {patient && (
        <PhotoSourceSheet
          isOpen={sourceSheet.isOpen}
          onClose={sourceSheet.close}
          onPick={images =>
            navigation.navigate('AddPhotos', {patient, appointmentId, images})
          }
        />
      )}
    </>
  );
};

export default PhotoGallery;
