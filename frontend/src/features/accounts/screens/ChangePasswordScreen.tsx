import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';

import { NEW_PASSWORD_INPUT_PROPS, newPasswordSchema } from '../fields';
import { useChangePassword } from '../queries';

const changePasswordSchema = z.object({
  currentPassword: z.string().min(1, 'Enter your current password.'),
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen() {
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const changePassword = useChangePassword();

  return (
    <FormScreen
      title="Change password"
      form={form}
      mutation={changePassword}
      submitLabel="Save password"
      onSubmit={(values) =>
        changePassword.mutate(values, { onSuccess: () => finishForm('Password changed') })
      }
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        hint="Forgot it, or never set one? Sign out and tap “Forgot password?”"
        isPassword
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      <Notice icon="smartphone" message="Your other devices will be signed out." />
    </FormScreen>
  );
}
