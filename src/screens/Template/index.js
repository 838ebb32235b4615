import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Notice,
  QueryState,
  Screen,
  SwitchRow,
} from '../../components/index.js';
import PlanView from '../../components/PlanView/index.js';
import {templateSummary} from '../../components/TemplateList/index.js';
import {useToast, useUser} from '../../hooks/index.js';
import {
  useChangeTemplateMutation,
  useGetTemplateQuery,
} from '../../store/templates/api.js';
import ApplySheet from './partials/ApplySheet.js';
import OwnerMenu from './partials/OwnerMenu.js';

export default function Template({route}) {
  const {t} = useTranslation();
  const toast = useToast();
  const {templateId: id} = route.params;
  const query = useGetTemplateQuery(id);
  const template = query.currentData;
  const isOwn = useUser().id === template?.ownerProId;
  const [change] = useChangeTemplateMutation();
  const [isApplying, setApplying] = useState(false);

  return (
    <Screen
      width="narrow"
      onRefresh={query.refetch}
      title={template?.title ?? t('templates.one')}
      subtitle={template && templateSummary(t, template)}
      actions={isOwn && <OwnerMenu template={template} />}
      footer={
        template && (
          <Button
            title={t('templates.apply.action')}
            onPress={() => setApplying(true)}
          />
        )
      }
    >
      <QueryState query={query}>
        {({starter, shared, exercises}) => (
          <>
            {starter && <Notice message={t('templates.starterNote')} />}
            {isOwn && (
              <Card list>
                <SwitchRow
                  padded
                  label={t('templates.share')}
                  hint={t('templates.shareHint')}
                  value={shared}
                  onChange={(value) =>
                    change({id, shared: value}).unwrap().catch(toast.error)
                  }
                />
              </Card>
            )}
            <PlanView programme={template} exercises={exercises} />
          </>
        )}
      </QueryState>
      {isApplying && (
        <ApplySheet templateId={id} onClose={() => setApplying(false)} />
      )}
    </Screen>
  );
}
