// Jest's mocked host components accept anything. These rules stand in for the native ones.
import {screen} from '@testing-library/react-native';
import {Platform, StyleSheet} from 'react-native';
import STYLE_ATTRIBUTES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

// The `Role` type of React Native's ViewAccessibility.js.
const ROLES = `alert alertdialog application article banner button cell checkbox
  columnheader combobox complementary contentinfo definition dialog directory
  document feed figure form grid group heading img link list listitem log main
  marquee math menu menubar menuitem meter navigation none note option presentation
  progressbar radio radiogroup region row rowgroup rowheader scrollbar searchbox
  separator slider spinbutton status summary switch tab table tablist tabpanel term
  timer toolbar tooltip tree treegrid treeitem`.split(/\s+/);
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'menuitem',
  'radio',
  'switch',
  'tab',
];

// Android throws when one of these props has another type.
const PROP_TYPES = {
  accessibilityHint: 'string',
  accessibilityLabel: 'string',
  'aria-hidden': 'boolean',
  'aria-label': 'string',
};
const CSS_ONLY_VALUE =
  /\d(r?em|d?v[hw]|ch)$|^(calc|var)\(|^(fixed|sticky|grid|block|inline.*|.*-content)$/;

const listChildNodes = (node) =>
  (node.children ?? []).filter((child) => typeof child !== 'string');

export const listNodes = (node) => [
  node,
  ...listChildNodes(node).flatMap(listNodes),
];

const isControl = ({type, props}) =>
  type === 'TextInput' || CONTROL_ROLES.includes(props.role);

const listOutermostModals = (node) =>
  listChildNodes(node).flatMap((child) =>
    child.type === 'Modal' ? [child] : listOutermostModals(child),
  );

// Each returns a description of the node's violations, or nothing.
const RULES = [
  ({type, children}) =>
    type !== 'Text' &&
    children
      ?.filter((child) => typeof child === 'string')
      .map((text) => `text "${text}" outside a Text`),

  ({props: {role}}) =>
    role && !ROLES.includes(role) && `unknown role "${role}"`,

  ({props}) =>
    Object.entries(PROP_TYPES)
      .filter(
        ([name, type]) => props[name] != null && typeof props[name] !== type,
      )
      .map(([name, type]) => `${name}=${props[name]} is not a ${type}`),

  ({props}) =>
    Object.entries(props.accessibilityState ?? {})
      .filter(([, value]) => value != null && typeof value !== 'boolean')
      .map(([name, value]) => `state ${name}=${value} is not a boolean`),

  ({props}) =>
    Object.entries(StyleSheet.flatten(props.style) ?? {})
      // React Navigation sets `visibility` for browsers, beside its native equivalent.
      .filter(([name]) => name !== 'visibility')
      .filter(
        ([name, value]) =>
          !STYLE_ATTRIBUTES[name] || CSS_ONLY_VALUE.test(value),
      )
      .map(([name, value]) => `CSS-only style ${name}: ${value}`),

  (node) =>
    node.props.accessible &&
    listNodes(node).slice(1).some(isControl) &&
    'an accessible container hides a control from VoiceOver',

  ({type, props}) =>
    type === 'TextInput' && !props['aria-label'] && 'no aria-label',

  ({type, props}) =>
    type === 'TextInput' &&
    !props.multiline &&
    !props.enterKeyHint &&
    'no enterKeyHint',

  (node) =>
    Platform.OS === 'ios' &&
    ['Root', 'Modal'].includes(node.type) &&
    listOutermostModals(node).length > 1 &&
    'iOS presents only one of several sibling Modals',
];

/** The rendered host components, under one root node. */
export const getHostTree = () => ({
  type: 'Root',
  props: {},
  children: [screen.toJSON() ?? []].flat(),
});

export const findNativeViolations = () =>
  listNodes(getHostTree()).flatMap((node) =>
    RULES.flatMap((checkRule) => checkRule(node) || []).map(
      (violation) =>
        `${node.type} ${node.props['aria-label'] ?? ''}: ${violation}`,
    ),
  );
