import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/index.js';
import {useFormat, useToday} from '../../hooks/index.js';
import {useListClientsQuery} from '../../store/clients/api.js';
import SetupChecklist from './partials/SetupChecklist.js';
import Totals from './partials/Totals.js';

/** Fills the detail pane until a record is opened. The list pane shows the query's state. */
export default function CaseloadOverview() {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const clients = useListClientsQuery().currentData;

  return (
    <Screen
      title={t('clients.overview.title')}
      subtitle={format.date(today, 'long')}
    >
      {clients?.length > 0 && <Totals clients={clients} />}
      {clients && <SetupChecklist clients={clients} />}
    </Screen>
  );
}
