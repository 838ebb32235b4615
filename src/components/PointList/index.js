import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {sizes} from '../../assets/styles/index.js';
import {Card, Column, IconTile, Row, Text} from '../index.js';

/**
 * A card of points to read. `icons` gives each point's icon by its key, and the
 * catalogue has its `title` and `text` under `textsAt`.
 */
export default function PointList({icons, textsAt, values}) {
  const {t} = useTranslation();
  return (
    <Card list>
      {Object.entries(icons).map(([key, icon]) => (
        <Row key={key} top gap="md" style={styles.point}>
          <IconTile icon={icon} size={40} />
          <Column grow gap="xs">
            <Text variant="strong" heading={2}>
              {t(`${textsAt}.${key}.title`, values)}
            </Text>
            <Text variant="small" tone="muted">
              {t(`${textsAt}.${key}.text`, values)}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({point: {padding: sizes.cardPadding}});
