import { useLocalSearchParams } from 'expo-router';

import { QueryFormLoader } from '@/components/QueryFormLoader';

import { LicenseForm } from '../components/LicenseForm';
import { useLicense } from '../queries';

export function NewLicenseScreen() {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return <LicenseForm kind={kind === 'insurance' ? kind : 'real_estate'} />;
}

export function EditLicenseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLicense(id);
  // The form keeps its first values and saves them all, so it waits for a reload of the cached entry.
  const data = query.isFetchedAfterMount ? query.data : undefined;
  return (
    <QueryFormLoader title="Edit" query={{ ...query, data }}>
      {(license) => <LicenseForm kind={license.kind} license={license} />}
    </QueryFormLoader>
  );
}
