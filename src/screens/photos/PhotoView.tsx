import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import type {AttachmentRead} from '../../api/generated/api.schemas';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Column from '../../components/layout/Column';
import {usePhotoDescription} from '../../components/photos/usePhotoDescription';
import {useTheme} from '../../context/ThemeContext';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useImageFile} from '../../hooks/useImageFile';
import {spacing} from '../../theme/tokens';
import ZoomableImage from './ZoomableImage';

/** A full-size photo on a dark ground, with its loading and error states. */
const PhotoView: FC<{photo: AttachmentRead}> = ({photo}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const getErrorMessage = useErrorMessage();
  const describePhoto = usePhotoDescription();
  const {
    data: uri,
    error,
    isPending,
    refetch,
  } = useImageFile(photo.imagePath, 'jpg');

  return (
    <Column fills style={{backgroundColor: colors.media}}>
      {uri ? (
        <ZoomableImage key={photo.id} uri={uri} label={describePhoto(photo)} />
      ) : (
        <Column fills gap="md" style={styles.status}>
          {isPending ? (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.onMedia}
            />
          ) : (
            <>
              <Icon name="image-off-outline" size={40} color="onMedia" />
              <AppText color="onMedia" isCentered>
                {getErrorMessage(error)}
              </AppText>
              <Button
                variant="tonal"
                label={t('common.tryAgain')}
                onPress={refetch}
                style={styles.retryButton}
              />
            </>
          )}
        </Column>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  retryButton: {minWidth: 200},
  status: {alignItems: 'center', justifyContent: 'center', padding: spacing.lg},
});

export default PhotoView;
