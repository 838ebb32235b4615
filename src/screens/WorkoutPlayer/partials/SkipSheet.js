import {useTranslation} from 'react-i18next';
import {SKIP_REASONS} from '../../../../domain/logs/schema.js';
import {Card, ListRow, Sheet} from '../../../components/index.js';

export default function SkipSheet({onSkip, ...sheet}) {
  const {t} = useTranslation();
  return (
    <Sheet
      {...sheet}
      title={t('today.player.skipTitle')}
      subtitle={t('today.player.skipSubtitle')}
    >
      <Card list>
        {SKIP_REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={t(`logs.skipReasons.${reason}`)}
            onPress={() => onSkip(reason)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
