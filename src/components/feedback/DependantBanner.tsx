import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLockedUser} from '../../state/appLock';
import {useOptionalMembership} from '../../state/session';
import {spacing} from '../../theme/tokens';
import Row from '../layout/Row';
import Pill from '../Pill';

/** Names the patient whose data a guardian is looking at. */
const DependantBanner: FC = () => {
  const {t} = useTranslation();
  const membership = useOptionalMembership();
  const lockedUser = useLockedUser();
  if (!membership?.relationship || lockedUser) {
    return null;
  }
  return (
    <Row style={styles.row}>
      <Pill
        tone="primary"
        icon="account-heart-outline"
        label={t('common.dependant', {name: membership.patientName})}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});

export default DependantBanner;
