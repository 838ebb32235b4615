import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ruleSchema} from '../../../domain/engagement/schema.js';
import {STARTER_RULES} from '../../../domain/engagement/starterRules.js';
import {EmptyState, QueryState, Screen} from '../../components/index.js';
import {useListRulesQuery} from '../../store/engagement/api.js';
import RuleForm from './partials/RuleForm.js';

const BLANK_RULE = ruleSchema.parse({...STARTER_RULES[0], onlyIfMissed: false});

export default function RuleEditor({route}) {
  const {t} = useTranslation();
  const {ruleId} = route.params;
  const rules = useListRulesQuery();
  const listed =
    ruleId === 'new'
      ? BLANK_RULE
      : rules.currentData?.items.find(({id}) => id === ruleId);
  // Held, so the form stays while a deleted rule's screen slides away.
  const [rule, setRule] = useState(listed);
  if (listed && listed !== rule) setRule(listed);

  if (rule) return <RuleForm key={rule.id} rule={rule} />;
  return (
    <Screen title={t('engagement.editRule')}>
      <QueryState query={rules}>
        {() => (
          <EmptyState
            title={t('common.noAccess.title')}
            message={t('common.noAccess.message')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
