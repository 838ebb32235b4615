import {View} from 'react-native';
import {lastLoggedOf} from '../../../../../domain/programmes/readiness.js';
import {Card} from '../../../../components/index.js';
import {useEditor} from '../context.js';
import AddExercises from '../workout/AddExercises.js';
import ItemList from '../workout/ItemList.js';
import ItemRow from './ItemRow.js';

export default function ItemsCard({group, place}) {
  const {client} = useEditor();
  return (
    <Card list>
      <View>
        <ItemList
          group={group}
          renderItem={({item, index}) => (
            <ItemRow
              groupKey={group.key}
              weekNumbers={group.weekNumbers}
              item={item}
              index={index}
              last={lastLoggedOf(item, group, client.lastLogged)}
              open={place?.itemKey === item.key && {group, place}}
            />
          )}
        />
        <AddExercises groupKey={group.key} place={place} />
      </View>
    </Card>
  );
}
