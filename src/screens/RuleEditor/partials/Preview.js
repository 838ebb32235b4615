import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  fillTemplate,
  tidyTemplate,
} from '../../../../domain/engagement/template.js';
import {
  Card,
  ListRow,
  Notice,
  QueryState,
  Section,
  Skeleton,
  Text,
} from '../../../components/index.js';
import AutomaticBubble from '../../../components/SentByRules/AutomaticBubble.js';
import {useFormat, useUser} from '../../../hooks/index.js';
import {useClientTimeText} from '../../../hooks/useClientTimeText.js';
import {usePreview} from './usePreview.js';

function UpcomingRow({name, tz, at}) {
  const formatClientTime = useClientTimeText(tz);
  return <ListRow title={name} value={formatClientTime(at)} />;
}

function ComingUp({
  enabled,
  reachedCount,
  hasDuplicate,
  nextRunAt,
  nextRunCount,
  upcoming,
  upcomingCount,
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const more = upcomingCount - upcoming.length;

  return (
    <>
      {hasDuplicate && (
        <Notice tone="warning" message={t('engagement.editor.duplicate')} />
      )}
      <Card
        list={upcomingCount > 0}
        footer={more > 0 && t('engagement.editor.moreClients', {count: more})}
      >
        {upcomingCount === 0 && (
          <Text variant="small" tone="muted">
            {t(
              reachedCount
                ? 'engagement.editor.nobodyDue'
                : 'engagement.editor.reachesNobody',
              {count: reachedCount},
            )}
          </Text>
        )}
        {upcoming.map((next) => (
          <UpcomingRow key={next.clientId} {...next} />
        ))}
      </Card>
      <Notice
        tone={enabled && nextRunCount > 0 ? 'warning' : 'info'}
        message={
          enabled
            ? t('engagement.editor.nextRun', {
                count: nextRunCount,
                time: format.time(nextRunAt),
              })
            : t('engagement.editor.isOff')
        }
      />
    </>
  );
}

export default function Preview({form, ruleId}) {
  const {t} = useTranslation();
  const user = useUser();
  const values = useWatch({control: form.control});
  const {isComplete, query} = usePreview(ruleId, values);
  const variables = query.data?.values ?? {
    firstName: t('engagement.editor.example.firstName'),
    workout: t('engagement.editor.example.workout'),
    proName: user.name,
    days: values.thresholdDays || 1,
  };

  return (
    <>
      <Section title={t('engagement.editor.preview')}>
        <AutomaticBubble
          text={fillTemplate(tidyTemplate(values.messageTemplate), variables)}
        />
      </Section>
      {isComplete && (
        <Section
          title={t('engagement.editor.comingUp', {context: values.type})}
        >
          <QueryState
            compact
            keepPrevious
            query={query}
            skeleton={<Skeleton rows={2} />}
          >
            {(preview) => <ComingUp {...preview} enabled={values.enabled} />}
          </QueryState>
        </Section>
      )}
    </>
  );
}
