import type {ComponentProps, FC} from 'react';
import AppText from '../../components/AppText';
import {COMPACT_MAX_FONT_SCALE} from '../../theme/tokens';

/** One line of caption text, for bars and cards whose size follows the font scale only in part. */
const CompactText: FC<ComponentProps<typeof AppText>> = props => (
  <AppText
    variant="caption"
    numberOfLines={1}
    maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    {...props}
  />
);

export default CompactText;
