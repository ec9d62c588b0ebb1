import {useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TRANSIENT_QUERY} from '../../../api/queryClient';
import CardSkeleton from '../../../components/feedback/CardSkeleton';
import EmptyState from '../../../components/feedback/EmptyState';
import QueryView from '../../../components/feedback/QueryView';
import Header from '../../../components/layout/Header';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import WriteButton from '../../../components/WriteButton';
import {useDevice} from '../../../context/DeviceContext';
import {useMembership} from '../../../state/session';
import type {ScreenProps} from '../../../types/navigation';
import {loadPdfFile} from './pdfFile';
import SharePdfButton from './SharePdfButton';

const PdfScreen: FC<ScreenProps<'Pdf'>> = ({route: {params: source}}) => {
  const {t} = useTranslation();
  const {files, PdfViewer} = useDevice();
  const membershipId = useMembership().id;
  const [isUnreadable, setIsUnreadable] = useState(false);
  const query = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['pdf', source.path],
    queryFn: () => loadPdfFile(files, membershipId, source),
    networkMode: 'offlineFirst',
    // A signature changes the PDF, so each visit downloads it before showing it.
    gcTime: 0,
    staleTime: Infinity,
  });

  const reloadFile = async (): Promise<void> => {
    await query.refetch();
    setIsUnreadable(false);
  };

  return (
    <Screen
      header={
        <Header
          title={source.title}
          actions={query.isSuccess && <SharePdfButton source={source} />}
        />
      }>
      <QueryView query={query} skeleton={<CardSkeleton contentHeight={400} />}>
        {uri =>
          isUnreadable ? (
            <ScrollContent>
              <EmptyState
                tone="error"
                icon="file-alert-outline"
                title={t('common.loadFailed')}
                message={t('documents.pdf.unreadable')}>
                <WriteButton
                  variant="tonal"
                  label={t('common.tryAgain')}
                  isPending={query.isFetching}
                  onPress={reloadFile}
                />
              </EmptyState>
            </ScrollContent>
          ) : (
            <PdfViewer
              key={query.dataUpdatedAt}
              uri={uri}
              onError={() => setIsUnreadable(true)}
            />
          )
        }
      </QueryView>
    </Screen>
  );
};

export default PdfScreen;
