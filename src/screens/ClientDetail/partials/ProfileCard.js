import {
  mdiAlertOutline,
  mdiBullseyeArrow,
  mdiPencilOutline,
  mdiPhoneOutline,
  mdiPlus,
} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {weekOn} from '../../../../domain/schedule.js';
import {radius, space} from '../../../assets/styles/index.js';
import {
  Button,
  Card,
  Column,
  IconButton,
  Row,
  Tag,
  Text,
  Touchable,
} from '../../../components/index.js';
import {useStageCriteria} from '../../../components/StageCriteria/useStageCriteria.js';
import {useFormat, useToday} from '../../../hooks/index.js';
import {useDialler} from '../../../hooks/useDialler.js';
import StageBars from './StageBars.js';
import StageSheet from './StageSheet.js';

function OnsetTag({onsetKind, onsetDate, tz}) {
  const {t} = useTranslation();
  const format = useFormat(tz);
  const week = weekOn({startDate: onsetDate}, useToday(tz));
  const words = week >= 1 ? 'sinceOnset' : 'onsetOn';
  const date = format.date(onsetDate, 'short');
  return (
    <Tag
      tone="info"
      title={t(`clients.profile.${words}.${onsetKind}`, {week, date})}
    />
  );
}

function Details({client}) {
  const {t} = useTranslation();
  const dialNumber = useDialler();
  const {goals, conditionTags, onsetDate, precautions, phone} = client;
  return (
    <Column grow gap="sm">
      {goals !== '' && (
        <Text>
          <Text variant="small" tone="muted">
            {t('clients.profile.goal')}
          </Text>{' '}
          {goals}
        </Text>
      )}
      {(conditionTags.length > 0 || onsetDate !== null) && (
        <Row wrap>
          {conditionTags.map(({code, title}, index) => (
            <Tag key={index} title={code ? `${code} · ${title}` : title} />
          ))}
          {onsetDate && <OnsetTag {...client} />}
        </Row>
      )}
      {precautions !== '' && (
        <Tag tone="warning" icon={mdiAlertOutline} title={precautions} />
      )}
      {phone !== '' && (
        <Row style={styles.phone}>
          <Tag
            icon={mdiPhoneOutline}
            title={phone}
            label={t('clients.profile.call', {phone})}
            onPress={() => dialNumber(phone)}
          />
        </Row>
      )}
    </Column>
  );
}

function StageButton({client, onPress}) {
  const {t} = useTranslation();
  const criteria = useStageCriteria(client);
  const stage = t(`common.stages.${client.stage}`);
  const summary = criteria
    ? t('measures.criteria.summary', criteria.textParams)
    : undefined;
  return (
    <Touchable
      label={t('clients.stages.change', {stage})}
      accessibilityHint={summary}
      onPress={onPress}
      style={styles.stage}
    >
      <Column gap="sm">
        <StageBars stage={client.stage} />
        {criteria && (
          <Tag tone={criteria.tone} icon={mdiBullseyeArrow} title={summary} />
        )}
      </Column>
    </Touchable>
  );
}

export default function ProfileCard({client}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [changingStage, setChangingStage] = useState(false);
  const {stage, goals, precautions, phone, onsetDate, conditionTags} = client;
  const hasDetails = Boolean(
    goals || precautions || phone || onsetDate || conditionTags.length,
  );
  const edit = () =>
    navigation.navigate('ClientProfile', {clientId: client.id});

  if (client.deletionRequestedAt) {
    return (
      <Card>
        <StageBars stage={stage} />
        {hasDetails && (
          <Row>
            <Details client={client} />
          </Row>
        )}
      </Card>
    );
  }
  return (
    <Card>
      <StageButton client={client} onPress={() => setChangingStage(true)} />
      {hasDetails ? (
        <Row top>
          <Details client={client} />
          <IconButton
            icon={mdiPencilOutline}
            size={20}
            tone="muted"
            label={t('clients.menu.details')}
            onPress={edit}
            style={styles.edit}
          />
        </Row>
      ) : (
        <Button
          small
          variant="clear"
          icon={mdiPlus}
          title={t('clients.profile.add')}
          onPress={edit}
        />
      )}
      {changingStage && (
        <StageSheet client={client} onClose={() => setChangingStage(false)} />
      )}
    </Card>
  );
}

// Each target is larger than what it shows.
const styles = StyleSheet.create({
  stage: {margin: -space.xs, padding: space.xs, borderRadius: radius.control},
  edit: {margin: -space.sm, marginBottom: -space.md},
  phone: {marginVertical: -space.md},
});
