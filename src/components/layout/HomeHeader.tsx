import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAccount, useMembership} from '../../state/session';
import {
  COMPACT_MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Icon from '../Icon';
import Logo from '../Logo';
import Touchable from '../Touchable';
import NotificationBell from './NotificationBell';
import Row from './Row';

const HomeHeader: FC<{onOpenSettings(): void}> = ({onOpenSettings}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user} = useAccount();
  const {clinicName} = useMembership();

  return (
    <Row isJustified style={styles.bar}>
      <Touchable
        aria-label={t('common.switchClinic', {clinic: clinicName})}
        onPress={() => navigation.navigate('ClinicPicker')}
        style={styles.clinicButton}>
        <Logo size={26} />
        <AppText
          variant="bodyStrong"
          color="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.clinicName}>
          {clinicName}
        </AppText>
        <Icon name="chevron-down" size={20} color="onHeader" />
      </Touchable>
      <Row gap="xs">
        <NotificationBell />
        <Touchable
          aria-label={t('settings.title')}
          onPress={() => onOpenSettings()}
          style={styles.avatarButton}>
          <Avatar name={user.displayName} size={36} />
        </Touchable>
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {minHeight: sizes.header, paddingHorizontal: spacing.md},
  clinicButton: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  clinicName: {flexShrink: 1, marginLeft: spacing.md},
  avatarButton: {padding: spacing.xs, borderRadius: sizes.touchTarget / 2},
});

export default HomeHeader;
