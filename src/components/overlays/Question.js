import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {sizes, space} from '../../assets/styles/index.js';
import Button from '../common/Button.js';
import ButtonRow from '../common/ButtonRow.js';
import Text from '../common/Text.js';
import Layer from './Layer.js';
import Panel from './Panel.js';

export default function Question({
  title,
  message,
  confirmTitle,
  cancelTitle,
  danger,
  onAnswer,
}) {
  const {t} = useTranslation();
  const decline = () => onAnswer(false);
  return (
    <Layer dim isTopmost label={title} onClose={decline}>
      <Panel>
        <ScrollView contentContainerStyle={styles.body}>
          <Text variant="heading" heading={2}>
            {title}
          </Text>
          {Boolean(message) && <Text tone="muted">{message}</Text>}
          <ButtonRow style={styles.buttons}>
            <Button
              variant="outline"
              title={cancelTitle ?? t('common.cancel')}
              onPress={decline}
            />
            <Button
              danger={danger}
              title={confirmTitle ?? t('common.continue')}
              onPress={() => onAnswer(true)}
            />
          </ButtonRow>
        </ScrollView>
      </Panel>
    </Layer>
  );
}

const styles = StyleSheet.create({
  body: {gap: space.sm, padding: sizes.wideMargin},
  buttons: {marginTop: space.md},
});
