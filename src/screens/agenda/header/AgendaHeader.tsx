import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/layout/Row';
import DatePickerSheet from '../../../components/sheets/DatePickerSheet';
import Touchable from '../../../components/Touchable';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatter} from '../../../hooks/useFormatter';
import {radii, sizes, spacing} from '../../../theme/tokens';
import {capitalizeFirst} from '../../../utils/text';
import CompactText from '../CompactText';
import type {AgendaView} from '../useAgendaView';
import ModeSwitch from './ModeSwitch';
import WeekDays from './WeekDays';
import WeekPager from './WeekPager';

/** Below this width, neither a month's full name nor arrows beside seven days fit. */
const NARROW_WIDTH = 388;

const AgendaHeader: FC<{view: AgendaView}> = ({view}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {width, fontScale} = useWindowDimensions();
  const picker = useDisclosure();
  const {mode, date, dates, today, setDate} = view;
  const month = formatDate(
    date,
    width / fontScale < NARROW_WIDTH ? 'shortMonth' : 'month',
  );
  const title = `${capitalizeFirst(month)} ${date.slice(0, 4)}`;

  return (
    <>
      <Row isJustified style={styles.bar}>
        <Touchable
          aria-label={`${title}, ${t('agenda.goToDate')}`}
          onPress={picker.open}
          style={styles.titleButton}>
          <CompactText variant="title" color="onHeader" style={styles.title}>
            {title}
          </CompactText>
          <Icon name="chevron-down" size={20} color="onHeader" />
        </Touchable>
        <Row style={styles.actions}>
          {!dates.includes(today) && (
            <IconButton
              icon="calendar-today-outline"
              color="onHeader"
              label={t('agenda.goToToday')}
              onPress={() => setDate(today)}
            />
          )}
          <ModeSwitch value={mode} onChange={view.setMode} />
        </Row>
      </Row>
      <WeekPager
        date={date}
        hasArrows={mode === 'week' || width >= NARROW_WIDTH}
        onChange={setDate}>
        {mode === 'day' ? (
          <WeekDays date={date} today={today} onSelect={setDate} />
        ) : (
          <>
            <CompactText variant="heading" color="onHeader" isCentered>
              {view.professional?.name}
            </CompactText>
            <CompactText color="onHeader" isCentered>
              {[dates[0], dates.at(-1)]
                .map(day => formatDate(day ?? date, 'shortDay'))
                .join(' – ')}
            </CompactText>
          </>
        )}
      </WeekPager>
      {picker.isOpen && (
        <DatePickerSheet
          mode="date"
          label={t('agenda.goToDate')}
          value={date}
          onSelect={setDate}
          onClose={picker.close}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  bar: {minHeight: sizes.header, gap: 0, paddingHorizontal: spacing.md},
  titleButton: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    borderRadius: radii.control,
  },
  title: {flexShrink: 1},
  actions: {gap: 0},
});

export default AgendaHeader;
