import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { createId } from '@/api/createId';
import { finishForm } from '@/components/finishForm';
import { FormDateTimeField } from '@/components/FormDateTimeField';
import { FormScreen } from '@/components/FormScreen';
import { FormSelectField } from '@/components/FormSelectField';
import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { TextLink } from '@/components/TextLink';
import { FormFileField } from '@/features/media/components/FormFileField';
import { FormImageField } from '@/features/media/components/FormImageField';

import { LICENSE_ERROR_MESSAGES, LICENSE_KINDS, type LicenseKind } from '../labels';
import { createLicenseSchema, MAX_INSURER_LENGTH, MAX_NUMBER_LENGTH } from '../licenseForm';
import { useSaveLicense, type License } from '../queries';
import { STATE_OPTIONS } from '../states';

export function LicenseForm({ kind, license }: { kind: LicenseKind; license?: License }) {
  const [newId] = useState(createId);
  const [proofKind, setProofKind] = useState(license?.proofKind ?? 'image');
  const saveLicense = useSaveLicense(license?.id ?? newId, kind, !license);
  const form = useForm({
    resolver: zodResolver(createLicenseSchema(kind)),
    defaultValues: {
      state: license?.state ?? null,
      insurer: license?.insurer ?? '',
      number: license?.number ?? '',
      expiresOn: license?.expiresOn ?? null,
      proofUrl: license?.proofUrl ?? null,
    },
  });
  const { control } = form;
  const proofUrl = useWatch({ control, name: 'proofUrl' });
  const proofProps = {
    control,
    name: 'proofUrl',
    label: 'Proof',
    hint: 'Only you, staff and admins can see it.',
  } as const;

  return (
    <FormScreen
      title={LICENSE_KINDS[kind].label}
      form={form}
      mutation={saveLicense}
      errorMessages={LICENSE_ERROR_MESSAGES}
      submitLabel="Save"
      onSubmit={(values) => saveLicense.mutate(values, { onSuccess: () => finishForm('Saved') })}
    >
      {license?.verifiedAt && <Notice message="After a change, staff need to verify it again." />}
      {kind === 'insurance' ? (
        <FormTextField
          control={control}
          name="insurer"
          label="Insurer"
          maxLength={MAX_INSURER_LENGTH}
        />
      ) : (
        <FormSelectField control={control} name="state" label="State" options={STATE_OPTIONS} />
      )}
      <FormTextField
        control={control}
        name="number"
        label={kind === 'insurance' ? 'Policy number' : 'License number'}
        hint="Exactly as printed, with any leading zeros."
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_NUMBER_LENGTH}
      />
      <FormDateTimeField control={control} name="expiresOn" label="Expiry date" mode="date" />
      {proofKind === 'pdf' ? (
        <FormFileField {...proofProps} mimeTypes={['application/pdf']} isClearable />
      ) : (
        <FormImageField {...proofProps} />
      )}
      {proofUrl === null && (
        <Row>
          <TextLink
            label={proofKind === 'pdf' ? 'Add a photo instead' : 'Attach a PDF instead'}
            icon={proofKind === 'pdf' ? 'camera' : 'file-text'}
            onPress={() => setProofKind(proofKind === 'pdf' ? 'image' : 'pdf')}
          />
        </Row>
      )}
    </FormScreen>
  );
}
