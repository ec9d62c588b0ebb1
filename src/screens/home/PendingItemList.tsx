import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PendingItems} from '../../api/generated/api.schemas';
import IconTile from '../../components/IconTile';
import RowGroup from '../../components/layout/RowGroup';
import SectionHeader from '../../components/layout/SectionHeader';
import ListRow from '../../components/ListRow';
import PendingAnamnesisRow from '../../components/PendingAnamnesisRow';
import {PENDING_ITEM_STYLES} from '../../components/pendingItemStyles';
import {useFormatter} from '../../hooks/useFormatter';
import {joinDetails} from '../../utils/text';

const PendingItemList: FC<{items: PendingItems}> = ({items}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate, formatDateTime, formatMoney} = useFormatter();

  if (Object.values(items).flat().length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('home.pending.title')} />
      <RowGroup>
        {items.slotOffers.map(({id, start, professionalName}) => (
          <ListRow
            key={id}
            leading={<IconTile {...PENDING_ITEM_STYLES.slotOffers} />}
            title={t('waitlist.offer.title')}
            subtitle={joinDetails(formatDateTime(start), professionalName)}
            onPress={() => navigation.navigate('SlotOffer', {offerId: id})}
          />
        ))}
        {items.documents.map(({id, title, releasedAt}) => (
          <ListRow
            key={id}
            leading={<IconTile {...PENDING_ITEM_STYLES.documents} />}
            title={t('home.pending.sign', {title})}
            subtitle={t('home.pending.released', {
              date: formatDate(releasedAt, 'longDay'),
            })}
            onPress={() => navigation.navigate('Document', {documentId: id})}
          />
        ))}
        {items.anamneses.map(anamnesis => (
          <PendingAnamnesisRow key={anamnesis.id} anamnesis={anamnesis} />
        ))}
        {items.quotes.map(({id, title, total}) => (
          <ListRow
            key={id}
            leading={<IconTile {...PENDING_ITEM_STYLES.quotes} />}
            title={t('home.pending.quote')}
            subtitle={joinDetails(title, formatMoney(total))}
            onPress={() => navigation.navigate('Plan', {planId: id})}
          />
        ))}
        {items.overdueTitles.map(({id, balance, dueDate}) => (
          <ListRow
            key={id}
            leading={<IconTile {...PENDING_ITEM_STYLES.overdueTitles} />}
            title={t('home.pending.overdue', {amount: formatMoney(balance)})}
            subtitle={t('home.pending.wasDue', {
              date: formatDate(dueDate, 'longDay'),
            })}
            onPress={() => navigation.navigate('Title', {titleId: id})}
          />
        ))}
        {items.recalls.map(
          ({id, service, serviceId, professionalName, professionalId}) => (
            <ListRow
              key={id}
              leading={<IconTile {...PENDING_ITEM_STYLES.recalls} />}
              title={t('home.pending.recall')}
              subtitle={joinDetails(service, professionalName)}
              onPress={() =>
                navigation.navigate('BookAppointment', {
                  professionalId,
                  serviceId,
                })
              }
            />
          ),
        )}
      </RowGroup>
    </>
  );
};

export default PendingItemList;
