import type {FC, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AttachmentRead} from '../../api/generated/api.schemas';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme/theme';
import {radii, spacing} from '../../theme/tokens';
import {joinDetails} from '../../utils/text';
import Icon from '../Icon';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Pill from '../Pill';
import Touchable from '../Touchable';
import {COLUMN_COUNT} from './photoRows';
import Thumbnail from './Thumbnail';
import {usePhotoDescription} from './usePhotoDescription';

interface Props {
  photos: AttachmentRead[];
  onPressPhoto(photo: AttachmentRead): void;
}

const PhotoGridRow: FC<Props> = ({photos, onPressPhoto}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const describePhoto = usePhotoDescription();

  const renderTile = (photo: AttachmentRead): ReactElement => {
    const hasSharedBadge = photo.canEdit && photo.isShared;
    return (
      <Touchable
        aria-label={joinDetails(
          describePhoto(photo),
          hasSharedBadge && t('photos.shared'),
        )}
        onPress={() => onPressPhoto(photo)}
        style={styles.tile}>
        <Thumbnail photo={photo} />
        <View style={styles.label}>
          <Pill tone="neutral" label={t(`photos.label.${photo.label}`)} />
        </View>
        {hasSharedBadge && (
          <View style={styles.badge}>
            <Icon name="eye-outline" size={16} tone="success" />
          </View>
        )}
      </Touchable>
    );
  };

  return (
    <Row gap="md">
      {Array.from({length: COLUMN_COUNT}, (_, index) => (
        <Column key={index} fills>
          {photos[index] && renderTile(photos[index])}
        </Column>
      ))}
    </Row>
  );
};

const createStyles = ({tones}: Theme) =>
  StyleSheet.create({
    tile: {overflow: 'hidden', borderRadius: radii.control},
    label: {
      position: 'absolute',
      left: spacing.xs,
      right: spacing.xs,
      bottom: spacing.xs,
      alignItems: 'flex-start',
    },
    badge: {
      position: 'absolute',
      top: spacing.xs,
      right: spacing.xs,
      padding: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: tones.success.background,
    },
  });

export default PhotoGridRow;
