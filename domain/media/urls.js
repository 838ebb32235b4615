/** A small copy of an image on the server, for lists. */
export const thumbnailOf = (url) => `${url}?size=thumb`;

export const mediaTypeOf = (url) => (url.endsWith('.mp4') ? 'video' : 'image');
