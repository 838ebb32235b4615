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

export function signalTimerEnd() {
  const audio = new AudioContext();
  const tone = new OscillatorNode(audio, {frequency: CHIME.hertz});
  const fade = new GainNode(audio);
  fade.gain.setValueAtTime(CHIME.volume, 0);
  fade.gain.exponentialRampToValueAtTime(0.001, CHIME.seconds);
  tone.connect(fade).connect(audio.destination);
  tone.onended = () => audio.close();
  tone.start();
  tone.stop(CHIME.seconds);
}
