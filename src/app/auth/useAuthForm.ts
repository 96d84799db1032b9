import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormSetFocus,
} from 'react-hook-form';
import type { z } from 'zod';

import { getErrorMessage, toRequestError } from '@/api/errors';
import { formatCount } from '@/lib/text/formatCount';
import { playErrorHaptic } from '@/services/haptics';

type AuthFormOptions<Values extends FieldValues> = {
  /** Its keys must be the request's field names, so that the server's field errors reach their inputs. */
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  onSubmit: (values: Values) => Promise<void>;
  reValidateMode?: 'onChange' | 'onSubmit';
};

export type AuthForm<Values extends FieldValues> = {
  control: Control<Values>;
  setFocus: UseFormSetFocus<Values>;
  submitForm: () => void;
  resetForm: () => void;
  clearErrors: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  formError: string | undefined;
};

const HTTP_LOCKED = 423;

function appendAttemptsLeft(message: string, attemptsLeft?: number): string {
  return attemptsLeft ? `${message} ${formatCount(attemptsLeft, 'try', 'tries')} left.` : message;
}

/** Validates an account form, submits it once at a time, and shows the server's refusal or the lockout. */
export function useAuthForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  reValidateMode = 'onChange',
}: AuthFormOptions<Values>): AuthForm<Values> {
  const navigation = useNavigation();
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues, reValidateMode });
  const { errors, isSubmitting } = form.formState;

  function showRequestError(error: unknown): void {
    const { status, fieldErrors, retry_at: retryAt, attempts_left: attemptsLeft } = toRequestError(error);
    if (status === HTTP_LOCKED && retryAt) {
      navigation.navigate('Lockout', { retryAt });
      return;
    }
    const fieldError = Object.entries(fieldErrors).find(([name]) => name in form.getValues());
    if (!fieldError) {
      form.setError('root', { message: getErrorMessage(error) });
      return;
    }
    const [name, message] = fieldError;
    form.setError(
      name as Path<Values>,
      { message: appendAttemptsLeft(message, attemptsLeft) },
      { shouldFocus: true },
    );
  }

  async function submitValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      playErrorHaptic();
      showRequestError(error);
    }
  }

  function submitForm(): void {
    if (!isSubmitting) {
      form.handleSubmit(submitValues)();
    }
  }

  return {
    control: form.control,
    setFocus: form.setFocus,
    submitForm,
    resetForm: form.reset,
    clearErrors: form.clearErrors,
    isSubmitting,
    formError: errors.root?.message,
  };
}
