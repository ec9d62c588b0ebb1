import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import type {SignatureRead} from '../../../api/generated/api.schemas';
import AppText from '../../../components/AppText';
import Skeleton from '../../../components/feedback/Skeleton';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import {useStyles} from '../../../context/ThemeContext';
import {useImageFile} from '../../../hooks/useImageFile';
import type {Theme} from '../../../theme/theme';
import {radii} from '../../../theme/tokens';

const IMAGE_HEIGHT = 112;

const SignatureCard: FC<{signature: SignatureRead}> = ({signature}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {data: uri, isLoading} = useImageFile(signature.imagePath, 'png');

  return (
    <Card>
      {isLoading && <Skeleton height={IMAGE_HEIGHT} />}
      {uri ? (
        <Image
          accessible
          aria-label={t('documents.signatureOf', {name: signature.signerName})}
          source={{uri}}
          resizeMode="contain"
          style={styles.image}
        />
      ) : null}
      <Column>
        <AppText variant="bodyStrong" isCentered>
          {signature.signerName}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCentered>
          {signature.onBehalfOf
            ? t('documents.onBehalfOf', {name: signature.onBehalfOf})
            : t('common.role.patient')}
        </AppText>
      </Column>
    </Card>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    image: {
      height: IMAGE_HEIGHT,
      borderRadius: radii.control,
      backgroundColor: colors.paper,
    },
  });

export default SignatureCard;
