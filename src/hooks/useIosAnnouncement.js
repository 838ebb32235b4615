import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Has VoiceOver read `text` when it appears or changes, since iOS has no live regions. */
export function useIosAnnouncement(text) {
  useEffect(() => {
    if (text && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
  }, [text]);
}
