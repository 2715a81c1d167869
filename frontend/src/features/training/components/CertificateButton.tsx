import { useShareFile } from '@/api/files';
import { Button } from '@/components/Button';
import { showErrorToast } from '@/components/ToastHost';

export function CertificateButton({ assignmentId }: { assignmentId: string }) {
  const shareFile = useShareFile();
  const file = {
    path: `/assignments/${assignmentId}/certificate`,
    fileName: 'Keyhall certificate.pdf',
    mimeType: 'application/pdf',
  };
  return (
    <Button
      label="Share certificate"
      icon="award"
      isLoading={shareFile.isPending}
      requiresConnection
      onPress={() => shareFile.mutate(file, { onError: (error) => showErrorToast(error) })}
    />
  );
}
