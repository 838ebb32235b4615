import once from 'lodash/once.js';
import {foreground} from './presence.js';

const CHIME = {hertz: 880, seconds: 0.8, volume: 0.3};
const STOPPED_BY_US = ['canceled', 'interrupted'];

export const speech = {
  speak: (text) =>
    new Promise((resolve, reject) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.onend = () => resolve();
      utterance.onerror = ({error}) =>
        STOPPED_BY_US.includes(error) ? resolve() : reject(new Error(error));
      speechSynthesis.cancel();
      speechSynthesis.speak(utterance);
    }),
  stop: () => speechSynthesis.cancel(),
};

export function keepAwake() {
  // A browser may decline, as on a low battery; the screen then sleeps as usual.
  const ask = () => navigator.wakeLock?.request().catch(() => null);
  let lock = ask();
  // A hidden page loses its lock.
  const unsubscribe = foreground.subscribe((active) => {
    if (active) lock = ask();
  });
  return () => {
    unsubscribe();
    lock?.then((held) => held?.release());
  };
}

const getAudioContext = once(() => new AudioContext());

/** Safari starts an AudioContext only during a user gesture, and a timer ends without one. */
export function enableTimerSignal() {
  let audio;
  function resumeAudio() {
    audio = getAudioContext();
    audio.resume();
  }
  document.addEventListener('click', resumeAudio, {capture: true});
  return () => {
    document.removeEventListener('click', resumeAudio, {capture: true});
    audio?.suspend();
  };
}

export function signalTimerEnd() {
  const audio = getAudioContext();
  const endTime = audio.currentTime + CHIME.seconds;
  const tone = new OscillatorNode(audio, {frequency: CHIME.hertz});
  const fade = new GainNode(audio);
  fade.gain.setValueAtTime(CHIME.volume, audio.currentTime);
  fade.gain.exponentialRampToValueAtTime(0.001, endTime);
  tone.connect(fade).connect(audio.destination);
  tone.start();
  tone.stop(endTime);
}
