/** The props that the FormSwitch of the composer and that of the article editor share. */
export const MUST_READ_SWITCH = {
  name: 'requiresConfirmation',
  label: 'Must-read',
  description: 'Everyone is asked to tap “I have read this”, and staff see who hasn’t.',
} as const;
