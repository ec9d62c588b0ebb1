import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import ProgressBar from '../../components/ProgressBar';
import {useStyles} from '../../context/ThemeContext';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import type {Tone} from '../../theme/colors';
import type {Theme} from '../../theme/theme';
import {radii, spacing} from '../../theme/tokens';
import type {PhotoUpload} from './usePhotoUploads';

const PREVIEW_SIZE = 72;

const STATUS_TONES: Partial<Record<PhotoUpload['status'], Tone>> = {
  uploaded: 'success',
  failed: 'error',
};

interface Props {
  upload: PhotoUpload;
  title: string;
  canRemove: boolean;
  onRemove(): void;
}

const UploadRow: FC<Props> = ({upload, title, canRemove, onRemove}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const getErrorMessage = useErrorMessage();
  const {uri, status, progress, error} = upload;
  const statusText = t(`photos.upload.status.${status}`, {
    percentage: Math.round(progress * 100),
    reason: getErrorMessage(error),
  });

  return (
    <Row gap="md" style={styles.row}>
      <Image aria-hidden source={{uri}} style={styles.preview} />
      <Column fills gap="xs">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          tone={STATUS_TONES[status]}>
          {statusText}
        </AppText>
        {status === 'uploading' && (
          <ProgressBar progress={progress} label={title} />
        )}
      </Column>
      {status === 'uploaded' ? (
        <Icon name="check-circle" tone="success" />
      ) : (
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('photos.upload.remove', {title})}
          isDisabled={!canRemove}
          onPress={onRemove}
        />
      )}
    </Row>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
    preview: {
      width: PREVIEW_SIZE,
      height: PREVIEW_SIZE,
      borderRadius: radii.control,
      backgroundColor: colors.divider,
    },
  });

export default UploadRow;
