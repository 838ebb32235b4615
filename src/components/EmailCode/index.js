import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CODE} from '../../../domain/accounts/rules.js';
import {codeSchema, digitsOf} from '../../../domain/accounts/schema.js';
import {useForm} from '../../hooks/index.js';
import {Button, FormError} from '../index.js';
import CodeField from './CodeField.js';
import ResendButton from './ResendButton.js';

export const useCodeForm = (onCode) =>
  useForm({
    schema: codeSchema,
    defaultValues: {code: ''},
    // A code that is being typed again isn't wrong yet.
    reValidateMode: 'onSubmit',
    onSubmit: ({code}) => onCode(code),
  });

/** Takes an emailed code for a `useCodeForm`, and sends it as soon as it is whole. */
export default function EmailCode({form, submitTitle, sentAt, onResend}) {
  const {t} = useTranslation();
  const displayedCode = useWatch({control: form.control, name: 'code'});

  function handleChange(text) {
    // Text typed or pasted after a rejected code replaces that code.
    const isAppendedToRejectedCode =
      displayedCode.length === CODE.digits &&
      form.getFieldState('code').invalid &&
      text.startsWith(displayedCode);
    const digits = digitsOf(
      isAppendedToRejectedCode ? text.slice(CODE.digits) : text,
    );
    form.setValue('code', digits.slice(0, CODE.digits));
    if (digits.length === CODE.digits) form.submit();
    else form.clearErrors();
  }

  async function resend() {
    await onResend();
    form.resetField('code');
    form.setFocus('code');
  }

  return (
    <>
      <CodeField
        form={form}
        label={t('accounts.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChange={handleChange}
      />
      <FormError form={form} />
      <Button
        title={submitTitle ?? t('common.continue')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      <ResendButton sentAt={sentAt} onResend={resend} />
    </>
  );
}
