import { accountApi } from '#common/api/account.js';
import { changeTwoFactor } from '@/services/account';
import { useForm } from './useForm';

/** The one-field form that every two-factor `step` takes. */
export const useTwoFactorForm = (step, onSuccess) =>
  useForm({
    schema: accountApi.enableTwoFactor.body,
    initialValues: { secondFactor: '' },
    onSubmit: (body) => changeTwoFactor(step, body),
    onSuccess,
  });
