import {weekIn, weeksIn} from '../../../domain/today/days.js';
import {useToday} from '../../hooks/index.js';
import {usePlan} from '../../hooks/usePlan.js';
import {QueryState, Skeleton} from '../index.js';
import Days from './Days.js';

/** The programme week that a client is in. Without `clientId`, the user's own. */
export default function WeekStrip({clientId}) {
  const query = usePlan({clientId});
  const today = useToday(clientId && query.currentData?.client.tz);

  return (
    <QueryState compact query={query} skeleton={<Skeleton height={76} />}>
      {(plan) =>
        plan.publications.length > 0 && (
          <Days
            days={weekIn(plan, weeksIn(plan, today).nearest)}
            today={today}
          />
        )
      }
    </QueryState>
  );
}
