import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SIDES} from '../../../../../domain/programmes/schema.js';
import {space} from '../../../../assets/styles/index.js';
import {ChipGroup, Row, TextField} from '../../../../components/index.js';
import {useWide} from '../../../../hooks/index.js';
import {problemAt} from '../context.js';

export default function ItemDetails({dose, place, setDose, setFields}) {
  const {t} = useTranslation();
  const wide = useWide();
  const bind = (field, set) => ({
    label: t(`programmes.item.${field}`),
    placeholder: t(`programmes.item.examples.${field}`),
    value: dose[field],
    error: problemAt(place, field),
    onChange: set,
    style: styles[field],
  });

  return (
    <Row wrap top style={styles.details}>
      <ChipGroup
        label={t('programmes.item.side')}
        options={[null, ...SIDES].map((value) => ({
          value,
          label: t(`programmes.item.sides.${value ?? 'none'}`),
        }))}
        value={dose.side}
        onChange={(side) => setFields({side})}
        style={styles.side}
      />
      <TextField
        {...bind('resistance', (text) =>
          setDose({resistance: text || null}, true),
        )}
      />
      <TextField
        {...bind('notes', (notes) => setFields({notes}, true))}
        lines={wide ? 1 : 2}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  details: {marginTop: space.sm},
  side: {flexShrink: 1},
  resistance: {flexGrow: 1, flexBasis: 140},
  notes: {flexGrow: 4, flexBasis: 240},
});
