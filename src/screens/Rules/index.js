import {mdiPlus} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  Columns,
  Notice,
  QueryState,
  Screen,
} from '../../components/index.js';
import SentByRules from '../../components/SentByRules/index.js';
import {useFormat} from '../../hooks/index.js';
import {useListRulesQuery} from '../../store/engagement/api.js';
import RuleCard from './partials/RuleCard.js';
import StarterRules from './partials/StarterRules.js';

export default function Rules({navigation}) {
  const {t} = useTranslation();
  const format = useFormat();
  const rules = useListRulesQuery();
  const edit = (ruleId) => navigation.navigate('RuleEditor', {ruleId});

  return (
    <Screen
      title={t('engagement.title')}
      actions={
        <Button
          small
          icon={mdiPlus}
          title={t('engagement.newRule')}
          onPress={() => edit('new')}
        />
      }
      onRefresh={rules.refetch}
    >
      <QueryState query={rules}>
        {({items, stalledSince}) => (
          <>
            {stalledSince && (
              <Notice
                tone="warning"
                title={t('engagement.stalled.title')}
                message={t('engagement.stalled.message', {
                  when: format.dayTime(stalledSince, {midSentence: true}),
                })}
              />
            )}
            <Columns>
              <Column>
                {items.length === 0 && <StarterRules />}
                {items.map((rule) => (
                  <RuleCard
                    key={rule.id}
                    rule={rule}
                    onEdit={() => edit(rule.id)}
                  />
                ))}
              </Column>
              <SentByRules />
            </Columns>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
