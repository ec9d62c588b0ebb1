import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {useStyles} from '../context/ThemeContext';
import type {Theme} from '../theme/theme';
import {COMPACT_MAX_FONT_SCALE, radii, spacing} from '../theme/tokens';
import type {TabDefinition} from './tabDefinition';

interface Props extends BottomTabBarProps {
  tabs: TabDefinition[];
}

const TabBar: FC<Props> = ({tabs, state, navigation, insets}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);

  const selectTab = (tab: TabDefinition, index: number): void => {
    // The active tab's stack listens for this event, and returns to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(tab.name);
  };

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {tabs.map((tab, index) => {
        const isActive = index === state.index;
        const tone = isActive ? 'primary' : undefined;
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-selected={isActive}
            onPress={() => selectTab(tab, index)}
            style={styles.tab}>
            <View
              style={[styles.indicator, isActive && styles.activeIndicator]}>
              <Icon
                name={isActive ? tab.activeIcon : tab.icon}
                color="secondaryText"
                tone={tone}
              />
            </View>
            <AppText
              variant={isActive ? 'captionStrong' : 'caption'}
              color="secondaryText"
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {t(tab.labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({colors, tones}: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingHorizontal: spacing.xs,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
    },
    // A tab grows from its label's width, so that a long label fits on a narrow screen.
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      gap: 2,
      paddingTop: spacing.sm,
      paddingBottom: 6,
      borderRadius: radii.control,
    },
    indicator: {
      width: 52,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 15,
      backgroundColor: colors.surface,
    },
    activeIndicator: {backgroundColor: tones.primary.background},
  });

export default TabBar;
