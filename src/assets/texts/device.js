export default {
  unreachable:
    'Stepwell can’t be reached. Check your connection and try again.',
  refused: 'That didn’t go through. Try again in a moment.',
  fileGone: 'That file is no longer on this device. Choose it again.',
  cannotCall: 'This device can’t make calls. Dial {{phone}} on a phone.',
  picker: {
    date: 'Choose a date',
    time: 'Choose a time',
    done: 'Done',
    clear: 'Clear {{label}}',
  },
  camera: {
    denied:
      'Stepwell isn’t allowed to use the camera. You can allow it in your phone’s settings.',
    unavailable: 'No camera is available on this device.',
    stopped: 'The camera isn’t working. Close it and try again.',
    failed: 'That photo wasn’t taken. Try again.',
    close: 'Close camera',
    flash: 'Flash',
    flip: 'Switch camera',
    shutter: 'Take photo',
  },
};
