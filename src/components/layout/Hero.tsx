import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme/theme';
import {radii, spacing} from '../../theme/tokens';

/** How far the panel extends below the Hero, behind the card that follows it. */
const OVERLAP = 64;
/** Keeps the panel joined to the header while iOS overscrolls. */
const OVERSCROLL_HEIGHT = 800;

/** The first child of a ScrollContent: continues the header as a panel with one round corner. */
const Hero: FC<PropsWithChildren> = ({children}) => {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.hero, Boolean(children) && styles.heroWithText]}>
      <View
        style={[styles.panel, {bottom: children ? -OVERLAP : -radii.hero}]}
      />
      {children}
    </View>
  );
};

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    hero: {marginTop: -spacing.lg, paddingBottom: spacing.xs},
    heroWithText: {paddingTop: spacing.sm},
    panel: {
      position: 'absolute',
      top: -OVERSCROLL_HEIGHT,
      left: -spacing.lg,
      right: -spacing.lg,
      borderBottomRightRadius: radii.hero,
      backgroundColor: theme.colors.header,
      pointerEvents: 'none',
    },
  });

export default Hero;
