import {createContext} from 'react';

/**
 * The Device: all that differs between phones (phone/) and browsers
 * (web/device/). An entry point builds one and hands it to <App>.
 *
 * Whatever the user cancels resolves to null. Whatever fails rejects; failures
 * that a screen can explain are a DeviceError. Each `subscribe` returns the
 * function that ends the subscription.
 *
 * Facts
 *   platform                  'ios' | 'android' | 'web'
 *   name                      for the list of signed-in devices
 *   serverUrl                 the server's origin, with no closing slash
 *   clock.now()               an ISO instant
 *   locale                    {languageTag, timeZone(), uses24HourClock, usesMetric}
 *   network.subscribe(online => …)      called with the present state too
 *   foreground.subscribe(active => …)   called on each change
 *
 * Sign-in and records
 *   credentials               {kind: 'token' | 'cookie', load(), save(token), clear()};
 *                             all async, and a cookie loads as null
 *   storage                   {getItem, setItem, removeItem, getAllKeys}; async, strings
 *   openSocket(path)          a WebSocket, authenticated at its handshake
 *   passkeys                  {supported, create(options), get(options)};
 *                             WebAuthn JSON in and out
 *
 * Files. A file is plain JSON, {uri, name, type, size}; its uri previews it.
 *   files.pickPhoto(), pickVideo(), pickDocument(extensions)   ['csv', 'xlsx']
 *   files.takePhoto(), filmVideo()      offer them only if files.hasCamera
 *   files.keep(file)          the file to store, which outlasts a restart
 *   files.release(file)       forgets a picked or kept file
 *   files.upload(path, file, {fields, headers, onProgress, signal})
 *                             posts multipart `file` and gives the answer's JSON;
 *                             progress runs from 0 to 1
 *   files.download(path, fileName)      saves or shares what the server answers
 *   media.keep(urls)          makes these the offline copies, most needed first,
 *                             and gives the URLs that could not be kept
 *   media.clear()             at sign-out
 *
 * The rest
 *   permissions               {check(name), request(name), openSettings}. A name is
 *                             'camera' | 'photos' | 'notifications', and a state is
 *                             'granted' | 'undecided' | 'denied' | 'unavailable'.
 *                             openSettings(name) is null in browsers, which forbid it
 *   shareText(text)           'shared', or 'copied' where there is no share sheet
 *   copyText(text)
 *   speech                    {speak(text), stop()}; speak resolves when it falls silent
 *   keepAwake()               returns the function that lets the screen sleep again
 *   enableTimerSignal()       call before a timer can start; returns its cleanup
 *   signalTimerEnd()          a sound or a vibration
 *   warnBeforeClosing()       a browser asks before the page closes; returns its undo
 *   reload()                  loads the page again; null on phones
 *   push                      the PushGateway that the entry handed in, or null
 *
 * Components
 *   Root                      wraps the app, inside its theme and texts
 *   KeyboardAvoider           a View at the top of the window that shrinks above the keyboard
 *   FormScroll                a ScrollView that keeps the focused field in sight, above a
 *                             footer of `footerHeight`
 *   Modal                     {aria-label, onRequestClose, isTopmost}; transparent and as large
 *                             as the window. On iOS it waits until any sibling has closed,
 *                             unless `isTopmost`; nothing can open above such a one
 *   SlideIn                   a View that animates in from below, unless motion is reduced
 *   ChatInput                 a multiline TextInput that resizes to its text; only a
 *                             desktop browser calls onSubmitEditing, on Enter
 *   ChatList                  {items, renderItem, header, footer, autoscrollOffset,
 *                             onOffsetChange, onOldestReached}; items have a `key` and
 *                             come newest first, and the newest is drawn at the bottom,
 *                             where the offset is 0. Its ref has scrollToNewest()
 *   DateInput                 {value, onChange, label, placeholder, min, max, clearable,
 *                             disabled, style}; 'YYYY-MM-DD' or null, or '' after invalid
 *                             keyboard input; style is a TextInput's
 *   TimeInput                 the same with 'HH:MM', and no min or max
 *   Image                     {uri, label, fit: 'cover' | 'contain', style, onError};
 *                             uri is '/media/…' or a file's; no label means decoration
 *   Video                     {uri, label, autoPlay, loop, muted, style, onError}
 */
export const DeviceContext = createContext(null);

/**
 * Has the shape of the server's errors. A refused transfer carries the server's
 * own status, code, message and fields. The device's own codes are 'network'
 * (with status 0), 'file_gone' and 'permission_denied'. The message is fit to show.
 */
export class DeviceError extends Error {
  constructor({code, message, status = null, fields}, options) {
    super(message, options);
    Object.assign(this, {name: 'DeviceError', code, status, fields});
  }
}
