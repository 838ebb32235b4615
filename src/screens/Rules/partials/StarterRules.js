import {mdiBellCogOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {STARTER_RULES} from '../../../../domain/engagement/starterRules.js';
import {
  Button,
  Card,
  EmptyState,
  IconTile,
  ListRow,
  Section,
} from '../../../components/index.js';
import {useRuleWords} from '../../../hooks/useRuleWords.js';
import {useAddStarterRulesMutation} from '../../../store/engagement/api.js';

export default function StarterRules() {
  const {t} = useTranslation();
  const wordsFor = useRuleWords();
  const [add] = useAddStarterRulesMutation();

  return (
    <>
      <EmptyState
        compact
        icon={mdiBellCogOutline}
        title={t('engagement.empty.title')}
        message={t('engagement.empty.message')}
      />
      <Section title={t('engagement.empty.starters')}>
        <Card list>
          {STARTER_RULES.map(wordsFor).map(({icon, when, then}) => (
            <ListRow
              key={when}
              left={<IconTile icon={icon} />}
              title={when}
              subtitle={then}
            />
          ))}
        </Card>
      </Section>
      <Button
        title={t('engagement.empty.addStarters', {count: STARTER_RULES.length})}
        onPress={() => add().unwrap()}
      />
    </>
  );
}
