import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {PreviewInstallmentsParams} from '../../api/generated/api.schemas';
import {usePreviewInstallments} from '../../api/generated/plans';
import {TRANSIENT_QUERY} from '../../api/queryClient';
import AppText from '../../components/AppText';
import QueryView from '../../components/feedback/QueryView';
import Skeleton from '../../components/feedback/Skeleton';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import {useStyles} from '../../context/ThemeContext';
import {useFormatter} from '../../hooks/useFormatter';
import type {Theme} from '../../theme/theme';
import {radii, spacing} from '../../theme/tokens';
import {joinDetails} from '../../utils/text';

interface Props {
  planId: string;
  terms: PreviewInstallmentsParams;
}

const InstallmentsPreview: FC<Props> = ({planId, terms}) => {
  const styles = useStyles(createStyles);
  const {formatDate, formatMoney} = useFormatter();
  const query = usePreviewInstallments(planId, terms, {
    query: {...TRANSIENT_QUERY, placeholderData: previous => previous},
  });

  return (
    <QueryView query={query} skeleton={<Skeleton height={44} />} isInline>
      {({items}) => (
        <Column gap="sm" style={styles.panel}>
          {items.map(({number, dueDate, amount}) => (
            <Row key={number} accessible wraps isJustified>
              <AppText tone="primary" isTabular>
                {joinDetails(
                  `${number}/${items.length}`,
                  formatDate(dueDate, 'shortDate'),
                )}
              </AppText>
              <AppText variant="bodyStrong" tone="primary" isTabular>
                {formatMoney(amount)}
              </AppText>
            </Row>
          ))}
        </Column>
      )}
    </QueryView>
  );
};

const createStyles = ({tones}: Theme) =>
  StyleSheet.create({
    panel: {
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: tones.primary.background,
    },
  });

export default InstallmentsPreview;
