import {mdiUpdate} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {changesBetween} from '../../../../domain/programmes/changes.js';
import {nearestWeek, recentSince} from '../../../../domain/schedule.js';
import {recentUpdates, versionIn} from '../../../../domain/today/versions.js';
import ChangeList from '../../../components/ChangeList/index.js';
import {Column, Notice, Sheet, Text} from '../../../components/index.js';
import {useFormat} from '../../../hooks/index.js';

function Update({plan, before, after}) {
  const {t} = useTranslation();
  const format = useFormat();
  const changes = changesBetween(
    versionIn(plan, before),
    versionIn(plan, after),
    {
      fromWeek: nearestWeek(after, after.publishedOn),
    },
  );

  return (
    <Column gap="sm">
      <Text variant="strong" heading={2}>
        {format.day(after.publishedOn)}
      </Text>
      {changes.length > 0 ? (
        <ChangeList changes={changes} />
      ) : (
        <Text tone="muted">{t('today.update.nothing')}</Text>
      )}
    </Column>
  );
}

/** For a week after a programme is updated or replaced, says so. */
export default function ProgrammeNews({plan, today}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const current = plan.publications.at(-1);
  // A device whose date is behind the server's looks further back than the plan reaches.
  const updates = recentUpdates(plan.publications, today).filter(
    ({before, after}) => versionIn(plan, before) && versionIn(plan, after),
  );
  const notice = (message, title, onPress) => (
    <Notice
      tone="neutral"
      icon={mdiUpdate}
      message={message}
      action={{title, onPress}}
    />
  );

  if (plan.publications.length < 2 || current.publishedOn < recentSince(today))
    return null;
  if (updates.length === 0) {
    return notice(
      t('today.update.isNew', {title: current.title}),
      t('today.update.seeNew'),
      () => navigation.navigate('Programme'),
    );
  }
  return (
    <>
      {notice(t('today.update.message'), t('today.update.see'), () =>
        setOpen(true),
      )}
      <Sheet
        visible={open}
        title={t('today.update.title')}
        subtitle={current.title}
        onClose={() => setOpen(false)}
      >
        {updates.map((update) => (
          <Update key={update.after.publishedOn} plan={plan} {...update} />
        ))}
      </Sheet>
    </>
  );
}
