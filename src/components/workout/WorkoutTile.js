import {mdiDumbbell, mdiWalk, mdiYoga} from '@mdi/js';
import {IconTile} from '../index.js';

function iconFor(targets) {
  if (!targets || targets.some(({targetLoadKg}) => targetLoadKg > 0))
    return mdiDumbbell;
  return targets.some(({measure}) => measure === 'distance')
    ? mdiWalk
    : mdiYoga;
}

export default function WorkoutTile({targets, size}) {
  return <IconTile icon={iconFor(targets)} size={size} />;
}
