import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme/tokens';
import {CARD_GAP} from './geometry';

/** Below this width a card shows a first name and an icon. */
export const NARROW_CARD_WIDTH = 76;

/** A card's rectangle in the grid's content, including the gap around it. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const cardStyles = StyleSheet.create({
  frame: {
    position: 'absolute',
    padding: CARD_GAP / 2,
  },
  card: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
  },
  narrowCard: {paddingLeft: spacing.xs, paddingRight: 0},
});
