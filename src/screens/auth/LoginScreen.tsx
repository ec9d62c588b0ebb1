import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Hero from '../../components/layout/Hero';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import type {Locale} from '../../i18n/locales';
import {spacing} from '../../theme/tokens';
import Brand from './Brand';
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
          <Brand />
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
  footnote: {marginTop: spacing.md},
});

export default LoginScreen;
