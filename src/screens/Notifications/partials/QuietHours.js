import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {quietHoursSchema} from '../../../../domain/messages/schema.js';
import {sizes} from '../../../assets/styles/index.js';
import {useForm, useLeaveGuard, useToast} from '../../../hooks/index.js';
import {Button, Column, Row, TimeField} from '../../../components/index.js';

export default function QuietHours({hours, onSave}) {
  const {t} = useTranslation();
  const toast = useToast();
  const form = useForm({
    schema: quietHoursSchema,
    defaultValues: hours,
    async onSubmit(values) {
      await onSave(values);
      form.reset(values);
      toast(t('notifications.quiet.saved'));
    },
  });
  useLeaveGuard(form.isDirty);

  return (
    <Column style={styles.padded}>
      <Row gap="md" top>
        {['from', 'to'].map((name) => (
          <Column key={name} grow>
            <TimeField
              form={form}
              name={name}
              label={t(`notifications.quiet.${name}`)}
            />
          </Column>
        ))}
      </Row>
      {form.isDirty && (
        <Button title={t('notifications.quiet.save')} onPress={form.submit} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({padded: {padding: sizes.cardPadding}});
