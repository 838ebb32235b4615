import {FlatList, SectionList, View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import Section from '../common/Section.js';
import {usePageScroll} from './page.js';

/**
 * The body of a `<Screen scroll={false}>` that may be long. It takes FlatList's
 * props, or SectionList's with `sections: [{title, data}]`. Rows join into one
 * card, unless they are `separate` cards of their own.
 */
export default function List({
  renderItem,
  separate,
  onRefresh,
  contentContainerStyle,
  ...props
}) {
  const styles = useStyles();
  const scrolling = usePageScroll({onRefresh, style: contentContainerStyle});
  const Base = props.sections ? SectionList : FlatList;

  function renderRow(row) {
    const {length} = row.section?.data ?? props.data;
    const joined = [
      styles.row,
      row.index === 0 && styles.first,
      row.index === length - 1 && styles.last,
    ];
    return (
      <View style={separate ? styles.spaced : joined}>{renderItem(row)}</View>
    );
  }

  const renderSectionHeader = ({section}) =>
    section.title && section.data.length > 0 ? (
      <Section title={section.title} style={styles.heading} />
    ) : null;

  return (
    <Base
      {...scrolling}
      {...(props.sections && {
        renderSectionHeader,
        stickySectionHeadersEnabled: false,
      })}
      ListHeaderComponentStyle={styles.heading}
      initialNumToRender={14}
      windowSize={5}
      renderItem={renderRow}
      {...props}
    />
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: space.md,
  },
  spaced: {marginBottom: space.md},
  heading: {paddingBottom: space.sm},
}));
