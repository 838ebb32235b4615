import {mdiTrashCanOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  Columns,
  FormError,
  IconButton,
  Screen,
} from '../../../components/index.js';
import SentByRules from '../../../components/SentByRules/index.js';
import MessageCard from './MessageCard.js';
import Preview from './Preview.js';
import SettingsCard from './SettingsCard.js';
import TypeChips from './TypeChips.js';
import {useRuleForm} from './useRuleForm.js';

export default function RuleForm({rule}) {
  const {t} = useTranslation();
  const {form, remove} = useRuleForm(rule);

  return (
    <Screen
      title={t(rule.id ? 'engagement.editRule' : 'engagement.newRule')}
      actions={
        rule.id && (
          <IconButton
            icon={mdiTrashCanOutline}
            label={t('engagement.editor.delete')}
            onPress={remove}
          />
        )
      }
      footer={
        <Button title={t('engagement.editor.save')} onPress={form.submit} />
      }
      onRetry={form.retry}
    >
      <FormError form={form} />
      <Columns>
        <Column>
          <TypeChips form={form} />
          <SettingsCard form={form} />
          <MessageCard form={form} />
        </Column>
        <Column>
          <Preview form={form} ruleId={rule.id} />
          {rule.id && <SentByRules ruleId={rule.id} />}
        </Column>
      </Columns>
    </Screen>
  );
}
