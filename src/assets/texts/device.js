export default {
  unreachable:
    'Stepwell can’t be reached. Check your connection and try again.',
  refused: 'That didn’t go through. Try again in a moment.',
  fileGone: 'That file is no longer on this device. Choose it again.',
};
