import {useNavigation} from '@react-navigation/native';
import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetTodayCounts} from '../../api/generated/agenda';
import IconTile from '../../components/IconTile';
import RowGroup from '../../components/layout/RowGroup';
import SectionHeader from '../../components/layout/SectionHeader';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';

const renderCount = (count: number | undefined): ReactNode =>
  count ? <Pill tone="warning" label={String(count)} /> : undefined;

/** The rows work without their counts, so they have no loading or error state. */
const FollowUpRows: FC = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: counts, refetch} = useGetTodayCounts();
  useRefetchOnFocus(refetch);

  return (
    <>
      <SectionHeader title={t('today.followUp.title')} />
      <RowGroup>
        <ListRow
          title={t('today.followUp.signatures')}
          subtitle={t('today.followUp.signaturesHint')}
          leading={<IconTile icon="draw-pen" />}
          trailing={renderCount(counts?.pendingSignatureCount)}
          onPress={() => navigation.navigate('PendingSignatures')}
        />
        <ListRow
          title={t('waitlist.recalls.title')}
          subtitle={t('today.followUp.recallsHint')}
          leading={<IconTile icon="calendar-refresh-outline" />}
          trailing={renderCount(counts?.dueRecallCount)}
          onPress={() => navigation.navigate('Recalls')}
        />
      </RowGroup>
    </>
  );
};

export default FollowUpRows;
