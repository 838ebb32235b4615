import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../../assets/styles/index.js';
import {Text, Touchable} from '../../../components/index.js';
import {useWide} from '../../../hooks/index.js';

const VIEWS = ['exercises', 'templates'];

export default function ViewTabs({value, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const wide = useWide();
  return (
    <View role="tablist" style={[styles.tabs, wide && styles.wideTabs]}>
      {VIEWS.map((view) => (
        <Touchable
          key={view}
          role="tab"
          aria-selected={view === value}
          onPress={() => onChange(view)}
          style={[
            styles.tab,
            !wide && styles.even,
            view === value && styles.selected,
          ]}
        >
          <Text variant="label" tone={view === value ? 'link' : 'muted'}>
            {t(`exercises.views.${view}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors, sizes, space}) => ({
  tabs: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  wideTabs: {paddingHorizontal: sizes.wideMargin},
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.target,
    paddingHorizontal: space.xl,
    borderBottomWidth: 3,
    borderColor: colors.surface,
  },
  even: {flex: 1, paddingHorizontal: space.sm},
  selected: {borderColor: colors.accent},
}));
