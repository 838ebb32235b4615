import {useTranslation} from 'react-i18next';
import {QueryState, Screen} from '../../components/index.js';
import {slowestOf, useWork} from '../../hooks/programmeWork/useWork.js';
import Review from './partials/Review.js';

export default function ProgrammeReview({navigation, route}) {
  const {t} = useTranslation();
  const work = useWork(route.params);
  const query = slowestOf(work.query, work.published);
  // After a reload, the editor underneath knows only what is in its path.
  const close = () => navigation.popTo('ProgrammeEditor', route.params);

  if (query.currentData) return <Review work={work} onClose={close} />;
  return (
    <Screen
      title={t('programmes.publish')}
      nav="close"
      onBack={close}
      width="narrow"
    >
      <QueryState query={query} />
    </Screen>
  );
}
