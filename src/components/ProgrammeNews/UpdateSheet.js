import {useTranslation} from 'react-i18next';
import {changesBetween} from '../../../domain/programmes/changes.js';
import {nearestWeek} from '../../../domain/schedule.js';
import {versionIn} from '../../../domain/today/versions.js';
import ChangeList from '../ChangeList/index.js';
import {Column, Sheet, Text} from '../index.js';
import {useFormat} from '../../hooks/index.js';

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

/** Lists the changes in each of `updates`. Other props are the Sheet's. */
export default function UpdateSheet({plan, updates, ...sheetProps}) {
  const {t} = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('today.update.title')}>
      {updates.map((update) => (
        <Update key={update.after.publishedOn} plan={plan} {...update} />
      ))}
    </Sheet>
  );
}
