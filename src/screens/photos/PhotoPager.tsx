import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AttachmentRead} from '../../api/generated/api.schemas';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import {usePhotoDescription} from '../../components/photos/usePhotoDescription';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme/theme';
import {COMPACT_MAX_FONT_SCALE, spacing} from '../../theme/tokens';
import {joinDetails} from '../../utils/text';
import PhotoView from './PhotoView';

interface Props {
  photos: AttachmentRead[];
  photo: AttachmentRead;
  onChange(photoId: string): void;
}

/** One of `photos`, above a bar that names it and steps to its neighbors. */
const PhotoPager: FC<Props> = ({photos, photo, onChange}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const describePhoto = usePhotoDescription();
  const index = photos.indexOf(photo);
  const previousPhoto = photos[index - 1];
  const nextPhoto = photos[index + 1];

  return (
    <Column fills>
      <PhotoView photo={photo} />
      <Row gap="xs" style={styles.bar}>
        <IconButton
          icon="chevron-left"
          label={t('photos.viewer.previous')}
          isDisabled={!previousPhoto}
          onPress={() => previousPhoto && onChange(previousPhoto.id)}
        />
        <Column fills aria-live="polite">
          <AppText
            variant="bodyStrong"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {describePhoto(photo)}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {joinDetails(
              photo.canEdit &&
                t(photo.isShared ? 'photos.shared' : 'photos.private'),
              photo.authorName,
            )}
          </AppText>
        </Column>
        <IconButton
          icon="chevron-right"
          label={t('photos.viewer.next')}
          isDisabled={!nextPhoto}
          onPress={() => nextPhoto && onChange(nextPhoto.id)}
        />
      </Row>
    </Column>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    bar: {padding: spacing.sm, backgroundColor: colors.surface},
  });

export default PhotoPager;
