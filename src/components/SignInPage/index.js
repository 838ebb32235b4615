import {mdiChevronLeft} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import {useWide} from '../../hooks/index.js';
import {
  Button,
  Column,
  HeaderBar,
  IconTile,
  Mark,
  Screen,
  Text,
} from '../index.js';
import Brand from './Brand.js';

const BRAND_SHARE_OF_HEIGHT = 0.41;

/**
 * The frame of every screen before sign-in. The brand stands beside it when
 * wide, and on phones above the `first` screen.
 */
export default function SignInPage({
  first,
  icon,
  title,
  intro,
  onRetry,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const wide = useWide();
  const minHeight = useWindowDimensions().height * BRAND_SHARE_OF_HEIGHT;

  return (
    <View style={styles.page}>
      {wide && <Brand style={styles.beside} />}
      <Screen
        surface
        title={title}
        header={wide || first ? null : <HeaderBar leading={<Mark named />} />}
        hero={first && !wide && <Brand style={{minHeight}} />}
        contentStyle={[styles.content, wide && styles.centred]}
        offlineText={t('accounts.offline')}
        onRetry={onRetry}
      >
        {wide && !first && (
          <Button
            variant="clear"
            small
            icon={mdiChevronLeft}
            title={t('common.back')}
            onPress={navigation.goBack}
            style={styles.back}
          />
        )}
        {icon && <IconTile icon={icon} size={56} />}
        <Column gap="sm">
          <Text variant="title" heading={1}>
            {title}
          </Text>
          {Boolean(intro) && <Text tone="muted">{intro}</Text>}
        </Column>
        {children}
      </Screen>
    </View>
  );
}

const useStyles = makeStyles(({sizes, space}) => ({
  page: {flex: 1, flexDirection: 'row'},
  beside: {width: '45%'},
  content: {
    maxWidth: sizes.pane + 2 * sizes.wideMargin,
    alignSelf: 'center',
    paddingHorizontal: sizes.wideMargin,
    paddingTop: space.xl,
  },
  centred: {flexGrow: 1, justifyContent: 'center'},
  back: {alignSelf: 'flex-start', marginLeft: -space.lg},
}));
