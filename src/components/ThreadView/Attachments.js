import {mdiClose} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {makeStyles} from '../../assets/styles/index.js';
import {useDevice} from '../../hooks/index.js';
import {IconButton, Row} from '../index.js';
import Quote from './Quote.js';

/** What will go with the message that is being written. */
export default function Attachments({
  photo,
  quote,
  onRemovePhoto,
  onRemoveQuote,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {Image} = useDevice();
  return (
    <>
      {quote && (
        <Row>
          <Quote quote={quote} style={styles.quote} />
          <IconButton
            icon={mdiClose}
            tone="muted"
            label={t('messages.quote.remove')}
            onPress={onRemoveQuote}
          />
        </Row>
      )}
      {photo && (
        <Row gap="xs" top>
          <Image
            uri={photo.uri}
            label={t('messages.attach.preview')}
            style={styles.photo}
          />
          <IconButton
            icon={mdiClose}
            tone="muted"
            label={t('messages.attach.remove')}
            onPress={onRemovePhoto}
          />
        </Row>
      )}
    </>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  quote: {flex: 1},
  photo: {
    width: 112,
    height: 84,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
}));
