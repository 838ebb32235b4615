import {mdiAlarm, mdiFire, mdiHeartPulse, mdiSleep} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useFormat} from './useFormat.js';

export const RULE_ICONS = {
  inactivity: mdiSleep,
  due_reminder: mdiAlarm,
  streak_praise: mdiFire,
  pain_check_in: mdiHeartPulse,
};

/** Gives a function that reads a rule as a sentence: `when`, `then` and for `whom`. */
export function useRuleWords() {
  const {t} = useTranslation();
  const format = useFormat();

  function audienceOf({clientIds = 'all', stage}) {
    if (clientIds !== 'all')
      return t('engagement.audience.chosen', {count: clientIds.length});
    return stage
      ? t('engagement.audience.stage', {
          stage: t(`common.stages.${stage}`).toLowerCase(),
        })
      : t('engagement.audience.all');
  }

  return (rule) => ({
    icon: RULE_ICONS[rule.type],
    when: t(`engagement.types.${rule.type}.when`, {
      count: rule.thresholdDays ?? undefined,
    }),
    then: t(`engagement.types.${rule.type}.then`, {
      context: rule.onlyIfMissed ? 'ifMissed' : undefined,
      time: rule.timeOfDay && format.time(rule.timeOfDay),
    }),
    whom: audienceOf(rule),
  });
}
