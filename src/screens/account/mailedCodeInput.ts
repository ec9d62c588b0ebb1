export const MAILED_CODE_INPUT = {
  icon: 'form-textbox-password',
  isRequired: true,
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} as const;
