import {type FC, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import {useDevice} from '../../../context/DeviceContext';
import {useStyles, useTheme} from '../../../context/ThemeContext';
import type {SignatureCanvasHandle} from '../../../device/views';
import type {Theme} from '../../../theme/theme';
import {COMPACT_MAX_FONT_SCALE, radii, spacing} from '../../../theme/tokens';
import type {SignatureDraft} from './useSignatureDraft';

const WINDOW_HEIGHT_RATIO = 0.32;

/** The canvas loses strokes inside a scroll view, so this must be a sibling of one. */
const SignatureArea: FC<{draft: SignatureDraft}> = ({
  draft: {imageUri, isRestored, changeImage},
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const {SignatureCanvas} = useDevice();
  const canvas = useRef<SignatureCanvasHandle>(null);
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;

  const clearSignature = (): void => {
    canvas.current?.clearStrokes();
    changeImage(null);
  };

  return (
    <Column style={styles.area}>
      <Row>
        <Column fills>
          <AppText
            variant="bodyStrong"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {t(
              isRestored
                ? 'documents.pad.restored'
                : 'documents.pad.instruction',
            )}
          </AppText>
        </Column>
        <Button
          variant="text"
          icon="eraser"
          label={t('common.clear')}
          isDisabled={!imageUri}
          onPress={clearSignature}
        />
      </Row>
      <View
        role="group"
        aria-label={t('documents.pad.area')}
        style={[styles.paper, {height}]}>
        {isRestored && imageUri ? (
          <Image
            source={{uri: imageUri}}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <SignatureCanvas
            ref={canvas}
            inkColor={colors.ink}
            onChange={changeImage}
          />
        )}
        <View style={styles.baseline}>
          <Icon name="close" size={18} color="outline" />
        </View>
      </View>
    </Column>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    area: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
    paper: {
      overflow: 'hidden',
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.paper,
    },
    baseline: {
      position: 'absolute',
      left: spacing.xl,
      right: spacing.xl,
      bottom: '22%',
      paddingBottom: spacing.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.outline,
      pointerEvents: 'none',
    },
  });

export default SignatureArea;
