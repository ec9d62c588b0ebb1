import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {COMPACT_MAX_FONT_SCALE, sizes, spacing} from '../../theme/tokens';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Row from './Row';

interface Props {
  title: string;
  /** Controls at the right, in the colour `onHeader`. */
  actions?: ReactNode;
}

const Header: FC<Props> = ({title, actions}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const canGoBack = useNavigationState(
    state => state.routes[0]?.key !== route.key,
  );

  return (
    <Row style={styles.bar}>
      {canGoBack && (
        <IconButton
          icon="chevron-left"
          size={32}
          color="onHeader"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <AppText
        role="heading"
        variant="title"
        color="onHeader"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.title, !canGoBack && styles.rootTitle]}>
        {title}
      </AppText>
      {actions}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {minHeight: sizes.header, gap: 0, paddingHorizontal: spacing.sm},
  title: {flex: 1, marginHorizontal: spacing.xs},
  rootTitle: {marginLeft: spacing.sm},
});

export default Header;
