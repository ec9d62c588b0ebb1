import {useNavigation} from '@react-navigation/native';
import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DocumentRead} from '../../api/generated/api.schemas';
import {useFormatter} from '../../hooks/useFormatter';
import {radii, spacing} from '../../theme/tokens';
import {joinDetails} from '../../utils/text';
import AppText from '../AppText';
import Icon from '../Icon';
import IconTile from '../IconTile';
import Card from '../layout/Card';
import Column from '../layout/Column';
import Touchable from '../Touchable';
import WriteButton from '../WriteButton';
import {DOCUMENT_ICONS} from './documentIcons';
import DocumentStatusPill from './DocumentStatusPill';

interface Props {
  document: DocumentRead;
  /** Defaults to the document's title. */
  title?: string;
  /** Follows the date under the title. */
  detail: string;
  /** Replaces the status pill. */
  status?: ReactNode;
  /** Adds a Sign button, which opens the document so that it is read first. */
  hasSignButton?: boolean;
}

const DocumentCard: FC<Props> = ({
  document,
  title = document.title,
  detail,
  status,
  hasSignButton,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormatter();
  const date = formatDate(
    document.releasedAt ?? document.createdAt,
    'shortDate',
  );
  const openDocument = (): void =>
    navigation.navigate('Document', {documentId: document.id});

  return (
    <Card style={styles.card}>
      <Touchable onPress={openDocument} style={styles.summary}>
        <IconTile
          icon={DOCUMENT_ICONS[document.type]}
          tone={document.withdrawnAt ? 'neutral' : 'primary'}
        />
        <Column fills gap="xs">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {joinDetails(date, detail)}
          </AppText>
          {status ?? <DocumentStatusPill document={document} />}
        </Column>
        <Icon name="chevron-right" color="secondaryText" />
      </Touchable>
      {hasSignButton && (
        <WriteButton
          icon="draw-pen"
          label={t('documents.sign')}
          onPress={openDocument}
          style={styles.button}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  button: {marginHorizontal: spacing.lg, marginBottom: spacing.lg},
});

export default DocumentCard;
