import {useNavigation} from '@react-navigation/native';
import {IconTile, ListRow} from '../../../components/index.js';

/** A ListRow with its icon on a tile. It opens the screen named by `opens`. */
export default function SettingRow({icon, opens, ...props}) {
  const {navigate} = useNavigation();
  return (
    <ListRow
      left={<IconTile icon={icon} tone={props.tone} size={40} />}
      onPress={opens && (() => navigate(opens))}
      {...props}
    />
  );
}
