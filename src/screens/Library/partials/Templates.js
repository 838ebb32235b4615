import {ScrollView} from 'react-native';
import {usePageScroll} from '../../../components/layout/page.js';
import TemplateList from '../../../components/TemplateList/index.js';
import {useListTemplatesQuery} from '../../../store/templates/api.js';

export default function Templates({search}) {
  const scrolling = usePageScroll({onRefresh: useListTemplatesQuery().refetch});
  return (
    <ScrollView {...scrolling}>
      <TemplateList search={search} />
    </ScrollView>
  );
}
