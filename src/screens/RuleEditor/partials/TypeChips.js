import {useTranslation} from 'react-i18next';
import {STARTER_RULES} from '../../../../domain/engagement/starterRules.js';
import {ChipGroup} from '../../../components/index.js';
import {RULE_ICONS} from '../../../hooks/useRuleWords.js';

const isSuggested = (template) =>
  STARTER_RULES.some(({messageTemplate}) => messageTemplate === template);

export default function TypeChips({form}) {
  const {t} = useTranslation();
  const set = (name, value) => form.setValue(name, value, {shouldDirty: true});

  function startFrom(type) {
    const starter = STARTER_RULES.find((rule) => rule.type === type);
    set(
      'thresholdDays',
      starter.thresholdDays
        ? (form.getValues('thresholdDays') ?? starter.thresholdDays)
        : null,
    );
    set(
      'timeOfDay',
      starter.timeOfDay
        ? (form.getValues('timeOfDay') ?? starter.timeOfDay)
        : null,
    );
    // Words of the user's own are kept.
    if (isSuggested(form.getValues('messageTemplate')))
      set('messageTemplate', starter.messageTemplate);
  }

  return (
    <ChipGroup
      hideLabel
      form={form}
      name="type"
      label={t('engagement.editor.type')}
      options={STARTER_RULES.map(({type}) => ({
        value: type,
        icon: RULE_ICONS[type],
        label: t(`engagement.types.${type}.name`),
      }))}
      onChange={startFrom}
    />
  );
}
