export const DELETED_USER = 'Deleted user';

const HONORIFIC = /^(mr|mrs|ms|miss|mx|dr|prof|rev|sir|dame)\.?$/i;

const splitWords = (text) => text.split(/\s+/).filter(Boolean);

/** Returns the words of `name`, given name first, without a suffix such as ", DPT". */
function getNameWords(name) {
  const [beforeComma, afterComma = []] = name.split(',').map(splitWords);
  const isSurnameFirst = beforeComma.length <= 1;
  return isSurnameFirst ? [...afterComma, ...beforeComma] : beforeComma;
}

/** Drops leading honorifics, but never the last word. */
const dropHonorifics = (words) =>
  words.length > 1 && HONORIFIC.test(words[0])
    ? dropHonorifics(words.slice(1))
    : words;

/** "Mrs Edna Smith" gives "Edna". "Mrs Smith" has no given name, so it is returned whole. */
export function getFirstName(name) {
  const words = getNameWords(name);
  const nameWords = dropHonorifics(words);
  return nameWords.length > 1 ? nameWords[0] : words.join(' ');
}

export function getInitials(name) {
  const [firstWord, ...otherWords] = dropHonorifics(getNameWords(name));
  return [firstWord, otherWords.at(-1)]
    .filter(Boolean)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}
