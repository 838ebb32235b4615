import {useTranslation} from 'react-i18next';
import {
  EFFECT_DAYS,
  EFFECT_HOURS,
} from '../../../../domain/engagement/effect.js';
import {Card, IconTile, ListRow, Switch} from '../../../components/index.js';
import {useFormat, useToast} from '../../../hooks/index.js';
import {useClientTimeText} from '../../../hooks/useClientTimeText.js';
import {useRuleWords} from '../../../hooks/useRuleWords.js';
import {useSaveRuleMutation} from '../../../store/engagement/api.js';

function useStatus({enabled, effect, next}) {
  const {t} = useTranslation();
  const formatClientTime = useClientTimeText(next?.tz);
  const format = useFormat(next?.tz);
  const period = {days: EFFECT_DAYS, hours: EFFECT_HOURS};
  const lines = [
    !enabled && t('engagement.off'),
    enabled &&
      next &&
      t('engagement.next', {
        count: next.count,
        name: next.name,
        when: formatClientTime(next.at, {midSentence: true}),
        day: format.day(next.at, {midSentence: true}),
      }),
    effect.sent > 0 &&
      t('engagement.effect', {
        ...period,
        count: effect.sent,
        logged: effect.logged,
      }),
  ];
  return (
    lines.filter(Boolean).join('\n') || t('engagement.nothingSent', period)
  );
}

export default function RuleCard({rule, onEdit}) {
  const {t} = useTranslation();
  const toast = useToast();
  const [save] = useSaveRuleMutation();
  const {icon, when, then, whom} = useRuleWords()(rule);
  const switchTo = (enabled) =>
    save({id: rule.id, enabled}).unwrap().catch(toast.error);

  return (
    <Card list footer={useStatus(rule)}>
      <ListRow
        left={<IconTile icon={icon} />}
        title={when}
        subtitle={t('engagement.sentence', {then, whom})}
        onPress={onEdit}
        control={
          <Switch label={when} value={rule.enabled} onChange={switchTo} />
        }
      />
    </Card>
  );
}
