import {type FC, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  CARE_STAGES,
  type CareStage,
} from '../../components/appointments/careStages';
import AppText from '../../components/AppText';
import Row from '../../components/layout/Row';
import Touchable from '../../components/Touchable';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme/theme';
import {COMPACT_MAX_FONT_SCALE, radii, spacing} from '../../theme/tokens';
import {BOARD_PADDING, getVisibleColumnIndex} from './boardLayout';
import type {BoardMotion} from './useBoardMotion';

interface Props {
  getCount(stage: CareStage): number;
  motion: BoardMotion;
}

/** Each stage's count. A tab scrolls to its column, and the selection follows the scrolling. */
const StageTabs: FC<Props> = ({
  getCount,
  motion: {layout, scrollRef, scrollOffset},
}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [selectedIndex, setSelectedIndex] = useState(0);

  // A new window width moves the columns, so the selected one is aligned again.
  const alignSelectedColumn = useEffectEvent((columnOffsets: number[]) =>
    scrollRef.current?.scrollTo({
      x: columnOffsets[selectedIndex],
      animated: false,
    }),
  );
  useEffect(() => {
    alignSelectedColumn(layout.columnOffsets);
  }, [layout]);

  useAnimatedReaction(
    () => getVisibleColumnIndex(layout, scrollOffset.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(setSelectedIndex, index);
      }
    },
  );

  return (
    <Row role="tablist" style={styles.tabs}>
      {CARE_STAGES.map((stage, index) => {
        const isSelected = index === selectedIndex;
        const textProps = {
          color: isSelected ? 'onPrimary' : 'text',
          numberOfLines: 1,
          adjustsFontSizeToFit: true,
          maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
        } as const;
        return (
          <Touchable
            key={stage}
            role="tab"
            aria-selected={isSelected}
            onPress={() =>
              scrollRef.current?.scrollTo({x: layout.columnOffsets[index]})
            }
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <AppText {...textProps} variant="title" isTabular>
              {getCount(stage)}
            </AppText>
            <AppText {...textProps} variant="caption">
              {t(`flow.stages.${stage}.tab`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    tabs: {
      gap: 6,
      paddingHorizontal: BOARD_PADDING,
      paddingVertical: spacing.md,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    selectedTab: {borderColor: colors.primary, backgroundColor: colors.primary},
  });

export default StageTabs;
