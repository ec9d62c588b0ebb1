import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/layout/Column';
import Hero from '../../components/layout/Hero';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import Logo from '../../components/Logo';
import type {Locale} from '../../i18n/locales';
import {spacing} from '../../theme/tokens';
import LanguageButton from './LanguageButton';
import LoginForm from './LoginForm';

const LoginScreen: FC = () => {
  const {t, i18n} = useTranslation();
  const [chosenLocale, setChosenLocale] = useState<Locale>();

  const chooseLocale = (locale: Locale): void => {
    setChosenLocale(locale);
    i18n.changeLanguage(locale);
  };

  return (
    <Screen header={<LanguageButton onSelect={chooseLocale} />}>
      <ScrollContent>
        <Hero>
          <Column style={styles.brand}>
            <Logo size={56} />
            <AppText variant="hero" color="onHeader" style={styles.name}>
              Prontia
            </AppText>
            <AppText variant="reading" color="onHeader">
              {t('auth.tagline')}
            </AppText>
          </Column>
        </Hero>
        <LoginForm chosenLocale={chosenLocale} />
        <AppText color="secondaryText" isCentered style={styles.footnote}>
          {t('auth.noLogin')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: '12%',
  },
  name: {marginTop: spacing.lg},
  footnote: {marginTop: spacing.md},
});

export default LoginScreen;
