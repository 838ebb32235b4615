import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TEMPLATE_VARIABLES} from '../../../../domain/engagement/template.js';
import {space} from '../../../assets/styles/index.js';
import {Card, Tag, TextField} from '../../../components/index.js';

export default function MessageCard({form}) {
  const {t} = useTranslation();
  const selection = useRef(null);

  function insert(variable) {
    const text = form.getValues('messageTemplate');
    const {start = text.length, end = start} = selection.current ?? {};
    const before = `${text.slice(0, start).replace(/\S$/, '$& ')}{${variable}}`;
    selection.current = {start: before.length};
    form.setValue('messageTemplate', before + text.slice(end), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Card>
      <TextField
        form={form}
        name="messageTemplate"
        label={t('engagement.editor.message')}
        lines={3}
        onSelectionChange={({nativeEvent}) =>
          (selection.current = nativeEvent.selection)
        }
      />
      <View style={styles.variables}>
        {TEMPLATE_VARIABLES.map((variable) => {
          const name = t(`engagement.editor.variables.${variable}`);
          return (
            <Tag
              key={variable}
              tone="info"
              title={`+ ${name}`}
              label={t('engagement.editor.insert', {name})}
              onPress={() => insert(variable)}
            />
          );
        })}
      </View>
    </Card>
  );
}

// Each tag brings the padding of a full-size target.
const styles = StyleSheet.create({
  variables: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xs,
    marginVertical: -space.sm,
  },
});
