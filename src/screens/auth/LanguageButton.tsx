import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import LanguageSheet from '../../components/LanguageSheet';
import Touchable from '../../components/Touchable';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLocale} from '../../hooks/useLocale';
import {LANGUAGE_NAMES, type Locale} from '../../i18n/locales';
import {radii, sizes, spacing} from '../../theme/tokens';

const LanguageButton: FC<{onSelect(locale: Locale): void}> = ({onSelect}) => {
  const locale = useLocale();
  const sheet = useDisclosure();
  return (
    <>
      <Touchable onPress={sheet.open} style={styles.button}>
        <Icon name="web" size={18} color="onHeader" />
        <AppText variant="bodyStrong" color="onHeader">
          {LANGUAGE_NAMES[locale]}
        </AppText>
      </Touchable>
      <LanguageSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onSelect={onSelect}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
});

export default LanguageButton;
