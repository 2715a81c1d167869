import { useLocalSearchParams } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { PdfViewer } from '@/features/documents/components/PdfViewer';

import { useLicense } from '../queries';

export function ProofScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLicense(id);
  return (
    <Screen title="Proof" subtitle={query.data?.title}>
      <QueryBoundary query={query}>
        {({ proofUrl, proofKind, title }) =>
          proofUrl && proofKind === 'pdf' ? (
            <PdfViewer url={proofUrl} title={title} />
          ) : (
            <EmptyState icon="file-text" title="No PDF is attached" />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
