import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {STAGES} from '../../../../domain/clients/schema.js';
import {THRESHOLD_RANGE} from '../../../../domain/engagement/schema.js';
import {RULE_TYPES} from '../../../../domain/engagement/types/index.js';
import {
  Card,
  Checkbox,
  Row,
  SelectField,
  Stepper,
  Text,
  TimeField,
} from '../../../components/index.js';
import ChosenClients from './ChosenClients.js';

const [min, max] = THRESHOLD_RANGE;

export default function SettingsCard({form}) {
  const {t} = useTranslation();
  const [type, clientIds, stage] = useWatch({
    control: form.control,
    name: ['type', 'clientIds', 'stage'],
  });
  const [isChoosing, setChoosing] = useState(false);
  const setting = {
    form,
    name: RULE_TYPES[type].setting,
    label: t(`engagement.types.${type}.setting`),
  };
  const audience = clientIds === 'all' ? (stage ?? 'all') : 'chosen';

  function setAudience(choice) {
    form.setValue('stage', STAGES.includes(choice) ? choice : null, {
      shouldDirty: true,
    });
    form.setValue('clientIds', choice === 'chosen' ? [] : 'all', {
      shouldDirty: true,
    });
    setChoosing(choice === 'chosen');
  }

  return (
    <Card>
      <Row top wrap>
        <View style={styles.half}>
          {setting.name === 'timeOfDay' ? (
            <TimeField {...setting} />
          ) : (
            <Stepper {...setting} min={min} max={max} />
          )}
        </View>
        <View style={styles.half}>
          <SelectField
            label={t('engagement.editor.clients')}
            value={audience}
            onChange={(choice) => choice !== audience && setAudience(choice)}
            options={[
              {value: 'all', label: t('engagement.editor.allClients')},
              ...STAGES.map((value) => ({
                value,
                label: t(`common.stages.${value}`),
              })),
              {value: 'chosen', label: t('engagement.editor.chosenClients')},
            ]}
          />
        </View>
      </Row>
      {audience === 'chosen' && (
        <ChosenClients
          form={form}
          name="clientIds"
          isChoosing={isChoosing}
          setChoosing={setChoosing}
        />
      )}
      {type === 'inactivity' && (
        <Checkbox
          form={form}
          name="onlyIfMissed"
          label={t('engagement.editor.onlyIfMissed')}
        />
      )}
      <Text variant="small" tone="muted">
        {t(`engagement.types.${type}.about`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({half: {flexGrow: 1, flexBasis: 140}});
