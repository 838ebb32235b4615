import {mdiUpdate} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {lazy, Suspense, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {recentSince} from '../../../domain/schedule.js';
import {recentUpdates, versionIn} from '../../../domain/today/versions.js';
import {Notice} from '../index.js';

// The change list depends on zod, which Today's first load doesn't otherwise need.
const UpdateSheet = lazy(() => import('./UpdateSheet.js'));

/** For a week after a programme is updated or replaced, says so. Other props override the Notice's. */
export default function ProgrammeNews({plan, today, ...noticeProps}) {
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
      {...noticeProps}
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
      <Suspense>
        <UpdateSheet
          visible={open}
          subtitle={current.title}
          plan={plan}
          updates={updates}
          onClose={() => setOpen(false)}
        />
      </Suspense>
    </>
  );
}
