import {useTranslation} from 'react-i18next';
import {SCORE_RANGES} from '../../../domain/logs/schema.js';
import {giveFeedback} from '../../../domain/logs/session.js';
import {useUser} from '../../hooks/index.js';
import {Card, TextField} from '../index.js';
import ScorePicker from './ScorePicker.js';

/** Effort, pain and a comment. Each answer is stored in the session as it is given. */
export default function FeedbackFields({form, update}) {
  const {t} = useTranslation();
  const voice = {context: useUser().role};
  const bind = (name) => ({
    form,
    name,
    onChange: (value) => update(giveFeedback, {[name]: value}),
  });

  return (
    <>
      {Object.keys(SCORE_RANGES).map((scale) => (
        <Card key={scale}>
          <ScorePicker
            {...bind(scale)}
            scale={scale}
            label={t(`logs.${scale}.question`, voice)}
          />
        </Card>
      ))}
      <TextField
        {...bind('comment')}
        lines={3}
        label={t('logs.comment.label')}
        placeholder={t('logs.comment.placeholder', voice)}
      />
    </>
  );
}
