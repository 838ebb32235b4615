import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Button, Screen} from '../../../components/index.js';
import {useWide} from '../../../hooks/index.js';
import {EditorContext} from './context.js';
import HeaderActions from './HeaderActions.js';
import LeaveQuestion from './LeaveQuestion.js';
import Opening from './Opening.js';
import PhoneBody from './phone/PhoneBody.js';
import Precautions from './Precautions.js';
import Sheets from './Sheets.js';
import {useEditing} from './useEditing.js';
import {useSaving} from './useSaving.js';
import {useSubtitle} from './useSubtitle.js';
import WideBody from './wide/WideBody.js';

export default function Editor({work, params}) {
  const {t} = useTranslation();
  const wide = useWide();
  const {editor, history, place, group, sheet} = useEditing(
    work,
    params.exerciseId,
  );
  const saving = useSaving(work, params, editor, history);
  const subtitle = useSubtitle(work);
  const Body = wide ? WideBody : PhoneBody;

  const buttons = (
    <>
      <Button
        variant="outline"
        title={t('programmes.editor.saveDraft')}
        onPress={saving.saveDraft}
      />
      <Button
        title={t('programmes.publish')}
        disabled={saving.isSaving}
        onPress={saving.review}
      />
    </>
  );

  return (
    <EditorContext value={editor}>
      <View style={styles.fill} onKeyDown={history.onKeyDown}>
        <Screen
          title={work.plan.title.trim() || t('programmes.editor.title')}
          subtitle={subtitle}
          actions={
            <HeaderActions
              work={work}
              history={history}
              onSaveAsTemplate={saving.saveAsTemplate}
            >
              {wide && buttons}
            </HeaderActions>
          }
          footer={wide ? undefined : buttons}
          offlineText={t('programmes.editor.offline')}
          scroll={false}
          width="full"
        >
          <Precautions text={work.client.precautions} />
          <GestureHandlerRootView>
            <Body work={work} group={group} place={place}>
              <Opening work={work} place={place} isSaving={saving.isSaving} />
            </Body>
          </GestureHandlerRootView>
        </Screen>
      </View>
      <Sheets sheet={sheet} work={work} place={place} />
      <LeaveQuestion work={work} />
    </EditorContext>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
