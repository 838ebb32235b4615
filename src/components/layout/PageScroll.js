import {ScrollView} from 'react-native';
import {usePageScroll} from './page.js';

/** The body of a `<Screen scroll={false}>` while it shows no List. */
export default function PageScroll({onRefresh, children}) {
  return <ScrollView {...usePageScroll({onRefresh})}>{children}</ScrollView>;
}
