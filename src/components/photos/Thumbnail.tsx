import type {FC} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {AttachmentRead} from '../../api/generated/api.schemas';
import {useStyles} from '../../context/ThemeContext';
import {useImageFile} from '../../hooks/useImageFile';
import type {Theme} from '../../theme/theme';
import Icon from '../Icon';

/** A square that fills its parent's width. Decorative: the control around it carries the label. */
const Thumbnail: FC<{photo: AttachmentRead}> = ({photo}) => {
  const styles = useStyles(createStyles);
  const {data: uri, isError} = useImageFile(photo.thumbnailPath, 'jpg');
  return (
    <View aria-hidden style={styles.frame}>
      {uri ? (
        <Image source={{uri}} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon
          name={isError ? 'image-off-outline' : 'image-outline'}
          color="outline"
        />
      )}
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    frame: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.divider,
    },
  });

export default Thumbnail;
