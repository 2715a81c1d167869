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
  return (
    <QueryFormLoader title="Edit" query={useLicense(id)}>
      {(license) => <LicenseForm kind={license.kind} license={license} />}
    </QueryFormLoader>
  );
}
