import {PageScroll} from '../../../components/index.js';
import TemplateList from '../../../components/TemplateList/index.js';
import {useListTemplatesQuery} from '../../../store/templates/api.js';

export default function Templates({search}) {
  const {refetch} = useListTemplatesQuery();
  return (
    <PageScroll onRefresh={refetch}>
      <TemplateList search={search} />
    </PageScroll>
  );
}
