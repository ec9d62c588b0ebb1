import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {BlockRead} from '../../../api/generated/api.schemas';
import Icon from '../../../components/Icon';
import Row from '../../../components/layout/Row';
import Touchable from '../../../components/Touchable';
import {useStyles} from '../../../context/ThemeContext';
import type {Theme} from '../../../theme/theme';
import {joinDetails} from '../../../utils/text';
import BlockSheet from '../blocks/BlockSheet';
import CompactText from '../CompactText';
import {cardStyles, NARROW_CARD_WIDTH} from './cardStyles';
import type {GridColumn} from './columns';
import type {Geometry} from './geometry';

interface Props {
  columns: GridColumn[];
  geometry: Geometry;
  /** A block that began before midnight has its label here, where the grid opens. */
  initialMinute: number;
}

const BlockLayer: FC<Props> = ({columns, geometry, initialMinute}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [selection, setSelection] = useState<{
    block: BlockRead;
    ownerName: string;
  }>();
  const {columnWidth, minuteHeight} = geometry;

  const blockViews = columns.flatMap(
    ({key, professional, blockSpans}, columnIndex) =>
      blockSpans.map(({block, start, end}) => {
        const ownerName = block.professionalId
          ? professional.name
          : t('today.wholeClinic');
        const labelMinute =
          start === 0 && end > initialMinute ? initialMinute : 0;
        const frame = {
          left: columnIndex * columnWidth,
          top: start * minuteHeight,
          width: columnWidth,
          height: (end - start) * minuteHeight,
        };
        return (
          <View key={`${key} ${block.id}`} style={[cardStyles.frame, frame]}>
            <Touchable
              aria-label={joinDetails(
                t('agenda.block.label'),
                block.reason,
                ownerName,
              )}
              onPress={() => setSelection({block, ownerName})}
              style={[cardStyles.card, styles.block]}>
              <Row gap="xs" style={{marginTop: labelMinute * minuteHeight}}>
                <Icon name="lock-outline" size={14} tone="neutral" />
                {columnWidth >= NARROW_CARD_WIDTH && (
                  <CompactText
                    variant="captionStrong"
                    tone="neutral"
                    style={styles.reason}>
                    {block.reason}
                  </CompactText>
                )}
              </Row>
            </Touchable>
          </View>
        );
      }),
  );

  return (
    <>
      {blockViews}
      {selection && (
        <BlockSheet {...selection} onClose={() => setSelection(undefined)} />
      )}
    </>
  );
};

const createStyles = ({colors, tones}: Theme) =>
  StyleSheet.create({
    block: {
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outline,
      backgroundColor: tones.neutral.background,
    },
    reason: {flexShrink: 1},
  });

export default BlockLayer;
