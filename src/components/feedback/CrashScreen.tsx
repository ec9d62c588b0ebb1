import {type FC, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDevice} from '../../context/DeviceContext';
import {useStyles} from '../../context/ThemeContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {eraseCaches} from '../../state/localData';
import type {Theme} from '../../theme/theme';
import {spacing} from '../../theme/tokens';
import Button from '../Button';
import ScrollContent from '../layout/ScrollContent';
import Logo from '../Logo';
import EmptyState from './EmptyState';

/** Renders without the session and the navigators, either of which may have thrown. */
const CrashScreen: FC<{onRestart(): void}> = ({onRestart}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {keyValueStorage, splash} = useDevice();
  const {top} = useSafeAreaInsets();
  const isOnline = useIsOnline();

  useEffect(() => {
    splash.hide();
  }, [splash]);

  // A cached response could cause the same error again. Offline, the cache is irreplaceable.
  const restartApp = (): unknown =>
    isOnline ? eraseCaches(keyValueStorage).finally(onRestart) : onRestart();

  return (
    <View style={styles.screen}>
      <View style={[styles.header, {paddingTop: top + spacing.lg}]}>
        <Logo size={26} />
      </View>
      <ScrollContent>
        <EmptyState
          tone="error"
          icon="alert-circle-outline"
          title={t('crash.title')}
          message={t('crash.message')}>
          <Button
            icon="restart"
            label={t('crash.restart')}
            onPress={restartApp}
          />
        </EmptyState>
      </ScrollContent>
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    header: {padding: spacing.lg, backgroundColor: colors.header},
  });

export default CrashScreen;
