import {
  mdiAlertCircleOutline,
  mdiAlertOutline,
  mdiCheckCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import {View} from 'react-native';
import {makeStyles, tones, useColors} from '../../assets/styles/index.js';
import {useIosAnnouncement} from '../../hooks/useIosAnnouncement.js';
import Button from './Button.js';
import {GroundContext, PLAIN_GROUND} from './ground.js';
import Icon from './Icon.js';
import Text from './Text.js';

const ICONS = {
  neutral: mdiInformationOutline,
  info: mdiInformationOutline,
  good: mdiCheckCircleOutline,
  warning: mdiAlertOutline,
  bad: mdiAlertCircleOutline,
};

/**
 * A tinted note; a neutral one is a white card. `action` is a Button's props,
 * and `control` an IconButton for its far end.
 */
export default function Notice({
  tone = 'info',
  icon = ICONS[tone],
  title,
  message,
  action,
  control,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const accent = tone === 'neutral' ? 'link' : tones[tone].text;
  const fill = colors[tones[tone].fill];
  useIosAnnouncement(
    props.role === 'alert' && [title, message].filter(Boolean).join('. '),
  );

  return (
    <View
      {...props}
      style={[
        styles.notice,
        {backgroundColor: fill, borderColor: fill},
        styles[tone],
        style,
      ]}
    >
      <GroundContext value={PLAIN_GROUND}>
        {icon && (
          <Icon
            path={icon}
            size={22}
            tone={accent}
            style={!action && styles.atTop}
          />
        )}
        <View style={styles.body}>
          <View style={styles.texts}>
            {Boolean(title) && <Text variant="strong">{title}</Text>}
            {Boolean(message) && (
              <Text variant="small" tone={title ? 'muted' : 'ink'}>
                {message}
              </Text>
            )}
            {children && <View style={styles.more}>{children}</View>}
          </View>
          {action && (
            <Button
              variant="clear"
              small
              tone={accent}
              style={styles.action}
              {...action}
            />
          )}
        </View>
        {control && <View style={styles.control}>{control}</View>}
      </GroundContext>
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, sizes, space}) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  neutral: {backgroundColor: colors.surface, borderColor: colors.line},
  bad: {borderColor: colors.badLine},
  atTop: {alignSelf: 'flex-start'},
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: 150},
  more: {gap: space.sm, marginTop: space.sm},
  control: {
    marginVertical: -space.sm,
    marginLeft: -space.xs,
    marginRight: -space.md,
  },
  action: {marginHorizontal: -space.md, marginVertical: -space.xs},
}));
