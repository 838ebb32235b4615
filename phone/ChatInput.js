import {TextInput} from 'react-native';

/** A native multiline input resizes to its text, and Return inserts a newline. */
export const ChatInput = (props) => (
  <TextInput multiline submitBehavior="newline" {...props} />
);
