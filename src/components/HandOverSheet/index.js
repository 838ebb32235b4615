import {useTranslation} from 'react-i18next';
import {isMeantFor} from '../../../domain/engagement/decide.js';
import {handOverSchema} from '../../../domain/teams/schema.js';
import {useForm, useToast, useUser} from '../../hooks/index.js';
import {useListRulesQuery} from '../../store/engagement/api.js';
import {useHandOverMutation} from '../../store/teams/api.js';
import {
  Button,
  ChipGroup,
  FormError,
  QueryState,
  Sheet,
  Skeleton,
  SwitchRow,
} from '../index.js';

/** Renders nothing unless one of the enabled `rules` applies to `clients`. */
function CopyRulesSwitch({form, rules, clients}) {
  const {t} = useTranslation();
  const ruleCount = rules.filter(
    (rule) =>
      rule.enabled && clients.some((client) => isMeantFor(rule, client)),
  ).length;
  if (ruleCount === 0) return null;
  return (
    <SwitchRow
      form={form}
      name="copyRules"
      label={t('teams.handOver.copyRules')}
      hint={t('teams.handOver.copyRulesHint', {count: ruleCount})}
    />
  );
}

/** Hands `clients` over to a member of `team`. `onDone` receives the submitted options. */
export default function HandOverSheet({
  team,
  clients,
  staysByDefault = false,
  onClose,
  onDone,
}) {
  const {t} = useTranslation();
  const toast = useToast();
  const user = useUser();
  const rulesQuery = useListRulesQuery();
  const [handOver] = useHandOverMutation();
  const teammates = team.members.filter(({id}) => id !== user.id);
  const hasPrivateNotes = clients.some(({id}) =>
    team.privateNoteClientIds.includes(id),
  );
  const clientsText = t('teams.handOver.clients', {
    count: clients.length,
    name: clients[0].name,
  });

  const form = useForm({
    schema: handOverSchema,
    defaultValues: {
      clientIds: clients.map(({id}) => id),
      toProId: teammates.length === 1 ? teammates[0].id : '',
      copyRules: true,
      shareNotes: false,
      stayOnCareTeam: staysByDefault,
    },
    async onSubmit(options) {
      await handOver(options).unwrap();
      const {name} = teammates.find(({id}) => id === options.toProId);
      onDone(options);
      toast(t('teams.handOver.done', {clients: clientsText, name}));
    },
  });

  return (
    <Sheet
      title={t('teams.handOver.action')}
      subtitle={clientsText}
      onClose={onClose}
      footer={
        <Button
          title={t('teams.handOver.action')}
          disabled={!rulesQuery.currentData}
          onPress={form.submit}
        />
      }
    >
      <ChipGroup
        form={form}
        name="toProId"
        label={t('teams.handOver.to')}
        options={teammates.map(({id, name}) => ({value: id, label: name}))}
      />
      <SwitchRow
        form={form}
        name="stayOnCareTeam"
        label={t('teams.handOver.stay')}
        hint={t(
          `teams.handOver.stayHints.${form.watch('stayOnCareTeam') ? 'on' : 'off'}`,
        )}
      />
      <QueryState
        compact
        query={rulesQuery}
        skeleton={<Skeleton height={56} />}
      >
        {({items}) => (
          <CopyRulesSwitch form={form} rules={items} clients={clients} />
        )}
      </QueryState>
      {hasPrivateNotes && (
        <SwitchRow
          form={form}
          name="shareNotes"
          label={t('teams.handOver.shareNotes')}
          hint={t('teams.handOver.shareNotesHint')}
        />
      )}
      <FormError form={form} />
    </Sheet>
  );
}
