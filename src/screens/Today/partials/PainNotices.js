import {mdiPhone} from '@mdi/js';
import uniqBy from 'lodash/uniqBy.js';
import {useTranslation} from 'react-i18next';
import {dateIn} from '../../../../domain/dates.js';
import {isHighPain} from '../../../../domain/pain.js';
import {painfulLog} from '../../../../domain/today/plan.js';
import {Button, Column, Notice, Text} from '../../../components/index.js';
import {useFormat, useNow, useUser} from '../../../hooks/index.js';
import {useDialler} from '../../../hooks/useDialler.js';

const TOLD = {synced: 'sent', pending: 'notYet', refused: 'refused'};

function whetherTold({flag, pain, syncState}) {
  // A flag stands even while a later correction is still on its way.
  if (flag?.pain >= pain) return flag.openedAt ? 'seen' : 'sent';
  return TOLD[syncState];
}

function UrgentHelp({careTeam}) {
  const {t} = useTranslation();
  const dialNumber = useDialler();
  const clinics = uniqBy(
    careTeam.filter(({clinicPhone}) => clinicPhone),
    'clinicPhone',
  );

  return (
    <>
      {clinics.map(({name, clinicName, clinicPhone: phone}) => (
        <Column key={phone} gap="xs">
          <Text variant="small">
            {t('today.told.contact', {name: clinicName || name})}
          </Text>
          <Button
            variant="outline"
            icon={mdiPhone}
            title={phone}
            label={t('today.told.call', {phone})}
            onPress={() => dialNumber(phone)}
          />
        </Column>
      ))}
      <Text variant="small">{t('today.told.emergency')}</Text>
    </>
  );
}

function PainNotice({title, report, careTeam}) {
  const {t} = useTranslation();
  const isHigh = isHighPain(report.pain);
  return (
    <Notice
      role="status"
      aria-live="polite"
      tone={isHigh ? 'warning' : 'info'}
      title={title}
    >
      <Text>
        {t(`today.told.${whetherTold(report)}`, {
          name: report.flag?.openedByName,
        })}
      </Text>
      {isHigh && <UrgentHelp careTeam={careTeam} />}
    </Notice>
  );
}

/** After high pain or "Too sore today": whether the care team knows yet, and where to get help. */
export default function PainNotices({plan, today}) {
  const {t} = useTranslation();
  const {tz} = useUser();
  const format = useFormat();
  const {soreReport: sore, careTeam} = plan;
  const log = painfulLog(plan, useNow());
  const isSore =
    sore &&
    (sore.syncState !== 'synced' || dateIn(sore.reportedAt, tz) === today);

  return (
    <>
      {log && (
        <PainNotice
          title={t('today.told.afterWorkout', {
            pain: log.pain,
            name: log.workoutName,
            context: log.dueDate === today ? undefined : 'earlier',
            day: format.day(log.dueDate),
          })}
          report={log}
          careTeam={careTeam}
        />
      )}
      {isSore && (
        <PainNotice
          title={t('today.told.sore', {pain: sore.pain})}
          report={sore}
          careTeam={careTeam}
        />
      )}
    </>
  );
}
