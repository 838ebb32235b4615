import {
  mdiArrowDown,
  mdiArrowUp,
  mdiContentCopy,
  mdiTrashCanOutline,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {
  duplicateItem,
  moveItem,
  removeItem,
  roomIn,
} from '../../../../../domain/programmes/editing.js';
import {Menu} from '../../../../components/index.js';
import {useEditor} from '../context.js';

export default function ItemMenu({group, item}) {
  const {t} = useTranslation();
  const {editGroup} = useEditor();
  const index = group.items.indexOf(item);
  const editing =
    (change, ...args) =>
    () =>
      editGroup(group.key, (current) => change(current, ...args));
  const moving = (to) => ({
    disabled: !group.items[to],
    onPress: editing(moveItem, index, to),
  });

  return (
    <Menu
      label={t('programmes.optionsFor', {name: item.name})}
      items={[
        {
          title: t('programmes.item.ArrowUp'),
          icon: mdiArrowUp,
          ...moving(index - 1),
        },
        {
          title: t('programmes.item.ArrowDown'),
          icon: mdiArrowDown,
          ...moving(index + 1),
        },
        {
          title: t('programmes.duplicate'),
          icon: mdiContentCopy,
          disabled: roomIn(group) <= 0,
          onPress: editing(duplicateItem, item.key),
        },
        {
          title: t('common.remove'),
          icon: mdiTrashCanOutline,
          danger: true,
          onPress: editing(removeItem, item.key),
        },
      ]}
    />
  );
}
