import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';

const HEADING_PREFIX = '# ';
const LIST_ITEM_PREFIX = '- ';

/** One line of a document's body: a heading, a list item or a paragraph. */
const BodyLine: FC<{line: string}> = ({line}) => {
  if (line.startsWith(HEADING_PREFIX)) {
    return (
      <AppText role="heading" variant="heading">
        {line.slice(HEADING_PREFIX.length)}
      </AppText>
    );
  }
  if (line.startsWith(LIST_ITEM_PREFIX)) {
    return (
      <Row style={styles.listItem}>
        <AppText aria-hidden variant="reading" color="primary">
          •
        </AppText>
        <Column fills>
          <AppText variant="reading" selectable>
            {line.slice(LIST_ITEM_PREFIX.length)}
          </AppText>
        </Column>
      </Row>
    );
  }
  return (
    <AppText variant="reading" selectable>
      {line}
    </AppText>
  );
};

const styles = StyleSheet.create({listItem: {alignItems: 'flex-start'}});

export default BodyLine;
