import {mdiChevronLeft, mdiChevronRight} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {IconButton, Row, Text} from '../../../../components/index.js';
import {useEditor} from '../context.js';

export default function WeekPager({shownWeeks, onTurn}) {
  const {t} = useTranslation();
  const {weeks} = useEditor();
  const [from, to] = [shownWeeks[0], shownWeeks.at(-1)];
  return (
    <Row gap={null}>
      <IconButton
        icon={mdiChevronLeft}
        tone="accent"
        label={t('programmes.week.earlier')}
        disabled={from === 1}
        onPress={() => onTurn(-1)}
      />
      <Text variant="small" tone="muted" aria-live="polite">
        {t('programmes.week.shown', {from, to, weeks})}
      </Text>
      <IconButton
        icon={mdiChevronRight}
        tone="accent"
        label={t('programmes.week.later')}
        disabled={to === weeks}
        onPress={() => onTurn(1)}
      />
    </Row>
  );
}
