import {useIsFocused} from '@react-navigation/native';
import {type FC, type PropsWithChildren, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import Svg, {Path} from 'react-native-svg';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Row from '../../components/layout/Row';
import {useDevice} from '../../context/DeviceContext';
import {useStyles, useTheme} from '../../context/ThemeContext';
import type {Theme} from '../../theme/theme';
import {radii, spacing} from '../../theme/tokens';

/** A code is reported again only after it has been out of view for this long. */
const RESCAN_DELAY_MS = 2_000;
const VIEWFINDER_PATH =
  'M2 22V12A10 10 0 0 1 12 2H22M78 2H88A10 10 0 0 1 98 12V22M98 78V88A10 10 0 0 1 88 98H78M22 98H12A10 10 0 0 1 2 88V78';

interface Props extends PropsWithChildren {
  isPaused: boolean;
  isBusy: boolean;
  onScan(payload: string): void;
  onError(): void;
}

/** The camera with its viewfinder and torch. `children` are drawn below the viewfinder. */
const ScannerView: FC<Props> = ({
  isPaused,
  isBusy,
  onScan,
  onError,
  children,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const {QrScanner} = useDevice();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastSeenTimes = useRef(new Map<string, number>());

  const reportNewCode = (payload: string): void => {
    const lastSeenTime = lastSeenTimes.current.get(payload) ?? 0;
    const isNew = Date.now() - lastSeenTime > RESCAN_DELAY_MS;
    if (isNew && isBusy) {
      return;
    }
    lastSeenTimes.current.set(payload, Date.now());
    if (isNew) {
      onScan(payload);
    }
  };

  return (
    <View style={styles.camera}>
      <QrScanner
        isActive={isFocused && !isPaused}
        isTorchOn={isTorchOn}
        onScan={reportNewCode}
        onError={onError}
      />
      <ScrollView
        alwaysBounceVertical={false}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.overlay}>
        <Row gap="md" style={styles.instruction}>
          <AppText
            variant="bodyMedium"
            color="onMedia"
            style={styles.instructionText}>
            {t(isBusy ? 'checkin.submitting' : 'checkin.instruction')}
          </AppText>
          <IconButton
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            tone={isTorchOn ? 'warning' : 'neutral'}
            label={t(isTorchOn ? 'checkin.torchOff' : 'checkin.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
        <View aria-hidden style={styles.viewfinder}>
          <View style={styles.corners}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100">
              <Path
                d={VIEWFINDER_PATH}
                fill="none"
                stroke={colors.onMedia}
                strokeWidth={2}
                strokeLinecap="round"
              />
            </Svg>
          </View>
          {isBusy && <ActivityIndicator size="large" color={colors.onMedia} />}
        </View>
        {children}
      </ScrollView>
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    camera: {flex: 1, backgroundColor: colors.media},
    overlay: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
    instruction: {
      padding: spacing.md,
      paddingLeft: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.media,
    },
    instructionText: {flex: 1},
    viewfinder: {
      flexGrow: 1,
      minHeight: 120,
      alignItems: 'center',
      justifyContent: 'center',
    },
    corners: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: '14%',
      right: '14%',
    },
  });

export default ScannerView;
