import {inviteSchema} from '../../../domain/clients/schema.js';
import {useForm} from '../../hooks/index.js';
import {Button, Sheet, Text} from '../index.js';
import InviteeFields from './InviteeFields.js';

/** Asks whom an invite should have been for. `action` is its Button's props. */
export default function InviteeSheet({
  title,
  explained,
  action,
  person,
  onSubmit,
  onClose,
}) {
  const form = useForm({
    schema: inviteSchema,
    defaultValues: person,
    async onSubmit(values) {
      await onSubmit(values);
      onClose();
    },
  });

  return (
    <Sheet
      title={title}
      unsaved={form.isDirty}
      onClose={onClose}
      footer={<Button {...action} onPress={form.submit} />}
    >
      <Text tone="muted">{explained}</Text>
      <InviteeFields form={form} />
    </Sheet>
  );
}
