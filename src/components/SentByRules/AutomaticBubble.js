import {mdiBellOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Column, Tag, Text} from '../index.js';

/** A rule's message as it stands in the client's thread. */
export default function AutomaticBubble({text}) {
  const {t} = useTranslation();
  return (
    <Card style={styles.bubble}>
      <Column gap="xs">
        <Tag
          tone="info"
          icon={mdiBellOutline}
          title={t('engagement.automatic')}
        />
        <Text>{text}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: {alignSelf: 'flex-start', maxWidth: '88%'},
});
