import {View} from 'react-native';
import {Card} from '../../../../components/index.js';
import AddExercises from '../workout/AddExercises.js';
import ItemList from '../workout/ItemList.js';
import ItemRow from './ItemRow.js';

export default function ItemsCard({group, place}) {
  return (
    <Card list>
      <View>
        <ItemList
          group={group}
          renderItem={({item, index}) => (
            <ItemRow
              groupKey={group.key}
              item={item}
              index={index}
              open={place?.itemKey === item.key && {group, place}}
            />
          )}
        />
        <AddExercises groupKey={group.key} place={place} />
      </View>
    </Card>
  );
}
