import {useTranslation} from 'react-i18next';
import {QueryState, Screen} from '../../components/index.js';
import {useFormat, useUser} from '../../hooks/index.js';
import {useLog} from '../../hooks/useLog.js';
import RepeatButton from './partials/RepeatButton.js';
import ExerciseResult from './partials/ExerciseResult.js';
import PainFlag from './partials/PainFlag.js';
import ProActions from './partials/ProActions.js';
import Summary from './partials/Summary.js';

export default function LogDetail({route}) {
  const {t} = useTranslation();
  const isPro = useUser().role === 'pro';
  const query = useLog(route.params.logId);
  const log = query.currentData;
  const format = useFormat(isPro ? log?.client.tz : undefined);
  const whoAndWhen = log && [
    isPro && log.client.name,
    format.date(log.dueDate, 'long'),
  ];

  return (
    <Screen
      width="narrow"
      title={log?.workoutName ?? t('logs.detail.title')}
      subtitle={whoAndWhen?.filter(Boolean).join(' · ')}
      onRefresh={query.refetch}
      footer={isPro && log?.client.threadId && <ProActions log={log} />}
    >
      <QueryState query={query}>
        {() => (
          <>
            {isPro && query.refetch && <PainFlag log={log} format={format} />}
            <Summary log={log} format={format} />
            {log.targets.map((item) => (
              <ExerciseResult key={item.order} item={item} log={log} />
            ))}
            {!isPro && <RepeatButton log={log} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
