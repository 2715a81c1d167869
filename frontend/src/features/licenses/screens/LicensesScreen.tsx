import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { ListScreen } from '@/components/ListScreen';
import { Notice } from '@/components/Notice';

import { LicenseRow } from '../components/LicenseRow';
import { useOwnLicenses } from '../queries';

export function LicensesScreen() {
  const licenses = useOwnLicenses();
  const hasInsurance = licenses.items.some(({ kind }) => kind === 'insurance');

  return (
    <ListScreen
      title="My licenses"
      list={licenses}
      isGrouped
      header={
        licenses.items.length > 0 && (
          <Notice
            icon="bell"
            message="You’re reminded 90, 60, 30 and 7 days before an expiry. Your license number goes on social and email drafts."
          />
        )
      }
      renderItem={(license) => <LicenseRow license={license} />}
      empty={{
        icon: 'award',
        title: 'No licenses yet',
        message:
          'Add your real estate license and E&O insurance to be reminded before they expire.',
      }}
      footer={
        <>
          <Button label="Add a license" icon="plus" onPress={() => router.push('/licenses/new')} />
          {licenses.dataUpdatedAt > 0 && !hasInsurance && (
            <Button
              label="Add E&O insurance"
              icon="umbrella"
              variant="secondary"
              onPress={() => router.push('/licenses/new?kind=insurance')}
            />
          )}
        </>
      }
    />
  );
}
