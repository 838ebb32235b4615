import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFormat, useToast, useUser} from '../../../hooks/index.js';
import {useClientTimeText} from '../../../hooks/useClientTimeText.js';
import {useRuleWords} from '../../../hooks/useRuleWords.js';
import {
  useClientRulesQuery,
  useLeaveOutOfRulesMutation,
} from '../../../store/engagement/api.js';
import {
  Card,
  ListRow,
  QueryState,
  Skeleton,
  SwitchRow,
} from '../../../components/index.js';

function RuleRow({rule, tz}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatClientTime = useClientTimeText(tz);
  const isOwn = useUser().id === rule.proId;
  const {icon, when} = useRuleWords()(rule);
  const next = rule.next
    ? `${t(`engagement.types.${rule.type}.sent`)} · ${formatClientTime(rule.next.at)}`
    : t('engagement.ofClient.nothingDue');

  return (
    <ListRow
      icon={icon}
      title={when}
      subtitle={
        isOwn
          ? next
          : `${next} · ${t('engagement.ofClient.byColleague', {name: rule.proName})}`
      }
      onPress={
        isOwn
          ? () => navigation.navigate('RuleEditor', {ruleId: rule.id})
          : undefined
      }
    />
  );
}

function RulesCard({clientId, items, leftOut, silence, tz}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const format = useFormat(tz);
  const [leaveOut] = useLeaveOutOfRulesMutation();
  const isArchived = silence?.reason === 'archived';
  const isFollowed = !leftOut && !isArchived;

  return (
    <Card list>
      <SwitchRow
        padded
        label={t('engagement.ofClient.title')}
        hint={
          silence
            ? t(`engagement.ofClient.silence.${silence.reason}`, {
                date: silence.date && format.date(silence.date, 'long'),
              })
            : undefined
        }
        value={isFollowed}
        disabled={isArchived}
        onChange={(on) =>
          leaveOut({clientId, leftOut: !on}).unwrap().catch(toast.error)
        }
      />
      {isFollowed &&
        items.map((rule) => <RuleRow key={rule.id} rule={rule} tz={tz} />)}
      {isFollowed && items.length === 0 && (
        <ListRow
          tone="link"
          title={t('engagement.ofClient.setUp')}
          subtitle={t('engagement.ofClient.none')}
          onPress={() => navigation.navigate('Rules')}
        />
      )}
    </Card>
  );
}

/** The rules that apply to a client, what each sends next, and the switch that leaves them out. */
export default function ClientRules({clientId}) {
  return (
    <QueryState
      compact
      query={useClientRulesQuery(clientId)}
      skeleton={<Skeleton rows={2} />}
    >
      {(rules) => <RulesCard clientId={clientId} {...rules} />}
    </QueryState>
  );
}
