import {useTranslation} from 'react-i18next';
import {FormError, TextField} from '../index.js';

/** They are someone else's, so the device mustn't offer its owner's own. */
export default function InviteeFields({form, autoFocus}) {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name="name"
        kind="name"
        label={t('invites.name')}
        autoComplete="off"
        autoFocus={autoFocus}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('invites.email')}
        hint={t('invites.emailHint')}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
    </>
  );
}
