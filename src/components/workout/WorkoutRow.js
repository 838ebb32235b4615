import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {ListRow, Text} from '../index.js';
import StatusTag from './StatusTag.js';
import WorkoutTile from './WorkoutTile.js';

// In points at the default text size. Below it, the tag goes under the title.
const MIN_WIDTH_FOR_INLINE_TAG = 360;

/** A workout in a list. `actionText` replaces the exercise count; other props are the ListRow's. */
export default function WorkoutRow({targets, status, actionText, ...rowProps}) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const isTagInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_TAG;
  const tag = status && <StatusTag status={status} />;
  const countText = targets && t('today.exercises', {count: targets.length});

  return (
    <ListRow
      left={<WorkoutTile targets={targets} />}
      subtitle={actionText ? null : countText}
      right={isTagInline && tag}
      chevron={!status}
      {...rowProps}
    >
      {!isTagInline && tag}
      {actionText && (
        <Text variant="label" tone="link">
          {actionText}
        </Text>
      )}
    </ListRow>
  );
}
