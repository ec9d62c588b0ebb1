import {type RefetchOptions, useIsRestoring} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode, isConnectionError} from '../../api/errors';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import Button from '../Button';
import Card from '../layout/Card';
import Column from '../layout/Column';
import ScrollContent from '../layout/ScrollContent';
import Banner from './Banner';
import EmptyState from './EmptyState';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(options?: RefetchOptions): Promise<unknown>;
}

interface Props<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** Set when this is a part of a ScrollContent, not a Screen's whole body. */
  isInline?: boolean;
  children(data: Data): ReactNode;
}

/** Renders a query's data, or else its loading, offline or error state. */
const QueryView = <Data,>({
  query,
  skeleton,
  isInline,
  children,
}: Props<Data>): ReactNode => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const isRestoringCache = useIsRestoring();
  const {data, error, refetch} = query;
  const MessageContainer = isInline ? Card : ScrollContent;
  const SkeletonContainer = isInline ? Column : ScrollContent;
  useRefetchOnFocus(refetch);

  if (data !== undefined && getErrorCode(error) !== 'not_found') {
    return (
      <>
        {error && !isConnectionError(error) ? (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            title={t('common.refreshFailed')}
            message={t('common.tryAgain')}
            onPress={refetch}
          />
        ) : null}
        {children(data)}
      </>
    );
  }
  if (!isOnline && !isRestoringCache) {
    return (
      <MessageContainer>
        <EmptyState
          tone="warning"
          icon="cloud-off-outline"
          title={t('common.needsConnection')}
          message={t('common.offline.notSaved')}
        />
      </MessageContainer>
    );
  }
  if (error) {
    return (
      <MessageContainer>
        <EmptyState
          tone="error"
          icon="alert-circle-outline"
          title={t('common.loadFailed')}
          message={getErrorMessage(error)}>
          <Button
            variant="tonal"
            label={t('common.tryAgain')}
            onPress={refetch}
          />
        </EmptyState>
      </MessageContainer>
    );
  }
  return (
    <SkeletonContainer>
      <Column
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        gap="md">
        {skeleton}
      </Column>
    </SkeletonContainer>
  );
};

export default QueryView;
