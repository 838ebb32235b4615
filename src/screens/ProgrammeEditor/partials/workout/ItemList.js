import {NestedReorderableList} from 'react-native-reorderable-list';
import {LIMITS} from '../../../../../domain/limits.js';
import {moveItem} from '../../../../../domain/programmes/editing.js';
import {useEditor} from '../context.js';

const keyOf = ({key}) => key;

export default function ItemList({group, renderItem}) {
  const {editGroup} = useEditor();
  return (
    <NestedReorderableList
      data={group.items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      initialNumToRender={LIMITS.items}
      scrollEnabled={false}
      keyboardShouldPersistTaps="handled"
      onReorder={({from, to}) =>
        editGroup(group.key, (current) => moveItem(current, from, to))
      }
    />
  );
}
