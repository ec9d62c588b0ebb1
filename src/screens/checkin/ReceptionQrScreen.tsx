import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useGetReceptionQr} from '../../api/generated/checkin';
import AppText from '../../components/AppText';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import QueryView from '../../components/feedback/QueryView';
import IconTile from '../../components/IconTile';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Header from '../../components/layout/Header';
import Hero from '../../components/layout/Hero';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import ListRow from '../../components/ListRow';
import QrCode from '../../components/QrCode';
import {useTheme} from '../../context/ThemeContext';
import {useOpenTab} from '../../hooks/useOpenTab';
import {useMembership} from '../../state/session';
import {radii, spacing} from '../../theme/tokens';
import {MINUTE_MS} from '../../utils/calendar';

const QR_WIDTH_RATIO = 0.62;
const MAX_QR_SIZE = 360;

const ReceptionQrScreen: FC = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {clinicName} = useMembership();
  const openTab = useOpenTab();
  const size = Math.min(
    useWindowDimensions().width * QR_WIDTH_RATIO,
    MAX_QR_SIZE,
  );
  // The screen stays open on the desk, and a manager may replace the token meanwhile.
  const query = useGetReceptionQr({query: {refetchInterval: MINUTE_MS}});

  return (
    <Screen
      header={<Header title={t('checkin.reception.title')} />}
      dataUpdatedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<CardSkeleton contentHeight={size} />}>
        {({qrPayload}) => (
          <ScrollContent refetch={query.refetch}>
            <Hero />
            <Card style={styles.card}>
              <Column gap="xs">
                <AppText variant="bodyStrong" color="primary" isCentered>
                  {clinicName}
                </AppText>
                <AppText role="heading" variant="display" isCentered>
                  {t('checkin.reception.heading')}
                </AppText>
              </Column>
              <View
                accessible
                role="img"
                aria-label={t('checkin.reception.title')}
                style={[styles.quietZone, {backgroundColor: colors.paper}]}>
                <QrCode value={qrPayload} size={size} />
              </View>
              <AppText color="secondaryText" isCentered>
                {t('checkin.reception.message')}
              </AppText>
            </Card>
            <RowGroup>
              <ListRow
                leading={<IconTile icon="cellphone-off" />}
                title={t('checkin.reception.noPhone')}
                subtitle={t('checkin.reception.noPhoneHint')}
                onPress={() => openTab('FlowTab')}
              />
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: {alignItems: 'center', paddingVertical: spacing.xl},
  quietZone: {padding: spacing.xl, borderRadius: radii.card},
});

export default ReceptionQrScreen;
