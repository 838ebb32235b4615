import {mdiDownload, mdiFileChartOutline, mdiFileTableOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Button, Menu} from '../../../components/index.js';
import {useDevice, useFormat, useToday} from '../../../hooks/index.js';
import {useBusyPress} from '../../../hooks/useBusyPress.js';

export default function ExportMenu({client, weekCount}) {
  const {t} = useTranslation();
  const {files} = useDevice();
  const format = useFormat();
  const today = useToday(client.tz);
  const basePath = `/clients/${client.id}/progress`;
  const fileNameValues = {name: client.name, date: today};
  const decimal = format.number(0.5).includes(',') ? 'comma' : 'point';

  const [downloadReport, isReportBusy] = useBusyPress(() =>
    files.download(
      `${basePath}/report?weeks=${weekCount}`,
      t('progress.export.reportFileName', fileNameValues),
    ),
  );
  const [downloadLogs, areLogsBusy] = useBusyPress(() =>
    files.download(
      `${basePath}/export?decimal=${decimal}`,
      t('progress.export.logsFileName', fileNameValues),
    ),
  );
  const items = [
    {
      title: t('progress.export.report'),
      icon: mdiFileChartOutline,
      onPress: downloadReport,
    },
    {
      title: t('progress.export.logs'),
      icon: mdiFileTableOutline,
      onPress: downloadLogs,
    },
  ];

  return (
    <Menu
      label={t('progress.export.title')}
      items={items}
      trigger={(open) => (
        <Button
          variant="outline"
          small
          icon={mdiDownload}
          title={t('progress.export.title')}
          aria-haspopup="menu"
          busy={isReportBusy || areLogsBusy}
          onPress={open}
        />
      )}
    />
  );
}
