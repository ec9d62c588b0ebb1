import {type FC, type ReactNode, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {FLOATING_BUTTON_CLEARANCE} from '../../../components/FloatingButton';
import {useStyles} from '../../../context/ThemeContext';
import {useFormatter} from '../../../hooks/useFormatter';
import type {Theme} from '../../../theme/theme';
import {spacing} from '../../../theme/tokens';
import CompactText from '../CompactText';
import BlockLayer from './BlockLayer';
import CardLayer from './CardLayer';
import type {GridColumn} from './columns';
import {type Geometry, getInitialMinute, getVisibleRegion} from './geometry';
import GridBackground from './GridBackground';
import {DAY_MINUTES, formatMinute, HOUR_STARTS, parseMinute} from './minutes';
import NowLine from './NowLine';
import {useGridScroll} from './useGridScroll';

interface Props {
  columns: GridColumn[];
  geometry: Geometry;
  /** The grid opens with the first column of this date in view. */
  selectedDate: string;
  /** Drawn above the hour labels. */
  corner: ReactNode;
  renderColumnHeader(column: GridColumn): ReactNode;
}

/** 24 hours of columns. The hour labels and the column headers stay in view as it scrolls. */
const TimeGrid: FC<Props> = ({
  columns,
  geometry,
  selectedDate,
  corner,
  renderColumnHeader,
}) => {
  const styles = useStyles(createStyles);
  const {formatTime, getClinicDate} = useFormatter();
  const windowSize = useWindowDimensions();
  const scroll = useGridScroll();
  const {horizontalView, verticalView, offset} = scroll;
  const {gutterWidth, columnWidth, minuteHeight} = geometry;
  const [viewport, setViewport] = useState({width: 0, height: 0});
  const [initialMinute] = useState(() => {
    const now = Date.now();
    const today = getClinicDate(now);
    const isToday = columns.every(({date}) => date === today);
    return getInitialMinute(
      columns,
      isToday ? parseMinute(formatTime(now)) : undefined,
    );
  });
  const headerScrollStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -offset.get().x}],
  }));
  const contentWidth = columns.length * columnWidth;
  const layerProps = {columns, geometry};
  const initialColumnIndex = columns.findIndex(
    ({date}) => date === selectedDate,
  );
  const initialRegion = getVisibleRegion(
    geometry,
    windowSize,
    initialColumnIndex,
    initialMinute,
  );

  const scrollToInitialMinute = (): void =>
    verticalView.current?.scrollTo({
      y: initialMinute * minuteHeight,
      animated: false,
    });

  const scrollToSelectedDate = (): void =>
    horizontalView.current?.scrollTo({
      x: initialColumnIndex * columnWidth,
      animated: false,
    });

  return (
    <View style={styles.grid}>
      <View style={styles.header}>
        <View style={[styles.corner, {width: gutterWidth}]}>{corner}</View>
        <View style={styles.headerViewport}>
          <Animated.View
            style={[
              styles.headerCells,
              {width: contentWidth},
              headerScrollStyle,
            ]}>
            {columns.map(column => (
              <View key={column.key} style={{width: columnWidth}}>
                {renderColumnHeader(column)}
              </View>
            ))}
          </Animated.View>
        </View>
      </View>
      <Animated.ScrollView
        ref={verticalView}
        onLayout={({nativeEvent: {layout}}) =>
          setViewport({
            width: layout.width - gutterWidth,
            height: layout.height,
          })
        }
        onContentSizeChange={scrollToInitialMinute}
        contentContainerStyle={styles.content}>
        <View aria-hidden style={[styles.gutter, {width: gutterWidth}]}>
          {HOUR_STARTS.map(minute => (
            <CompactText
              key={minute}
              color="secondaryText"
              isCentered
              isTabular
              style={[styles.hourLabel, {top: minute * minuteHeight}]}>
              {formatMinute(minute)}
            </CompactText>
          ))}
        </View>
        <Animated.ScrollView
          ref={horizontalView}
          horizontal
          bounces={false}
          onContentSizeChange={scrollToSelectedDate}
          showsHorizontalScrollIndicator={false}>
          <View
            style={{width: contentWidth, height: DAY_MINUTES * minuteHeight}}>
            <GridBackground {...layerProps} />
            <BlockLayer {...layerProps} initialMinute={initialMinute} />
            <CardLayer
              {...layerProps}
              scroll={scroll}
              viewport={viewport}
              initialRegion={initialRegion}
            />
            <NowLine {...layerProps} />
          </View>
        </Animated.ScrollView>
      </Animated.ScrollView>
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    grid: {flex: 1, backgroundColor: colors.surface},
    header: {
      flexDirection: 'row',
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    corner: {alignItems: 'center', justifyContent: 'center'},
    headerViewport: {flex: 1, overflow: 'hidden'},
    headerCells: {flexDirection: 'row'},
    content: {
      flexDirection: 'row',
      paddingTop: spacing.md,
      paddingBottom: FLOATING_BUTTON_CLEARANCE,
    },
    // Centres each label on its hour line.
    gutter: {top: -spacing.sm},
    hourLabel: {position: 'absolute', left: 0, right: 0},
  });

export default TimeGrid;
