import {mdiClose, mdiPlus} from '@mdi/js';
import uniqBy from 'lodash/uniqBy.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MOST_CONDITIONS} from '../../../../domain/clients/schema.js';
import {
  bindable,
  Card,
  Field,
  IconButton,
  ListRow,
  Section,
} from '../../../components/index.js';
import ConditionPicker from './ConditionPicker.js';

export default bindable(function Conditions({value = [], onChange, error}) {
  const {t} = useTranslation();
  const [picking, setPicking] = useState(false);

  function add(condition) {
    onChange(uniqBy([...value, condition], 'title'));
    setPicking(false);
  }

  return (
    <Section title={t('clients.conditions.title')}>
      <Field error={error}>
        <Card list>
          {value.map(({code, title}) => (
            <ListRow
              key={title}
              title={title}
              subtitle={code}
              control={
                <IconButton
                  icon={mdiClose}
                  tone="muted"
                  label={t('clients.conditions.remove', {title})}
                  onPress={() =>
                    onChange(value.filter((other) => other.title !== title))
                  }
                />
              }
            />
          ))}
          {value.length < MOST_CONDITIONS && (
            <ListRow
              icon={mdiPlus}
              tone="link"
              chevron={false}
              title={t('clients.conditions.add')}
              onPress={() => setPicking(true)}
            />
          )}
        </Card>
      </Field>
      {picking && (
        <ConditionPicker onPick={add} onClose={() => setPicking(false)} />
      )}
    </Section>
  );
});
