/** A small copy of an image on the server, for lists. */
export const thumbnailOf = (url) => `${url}?size=thumb`;

export const mediaTypeOf = (url) => (url.endsWith('.mp4') ? 'video' : 'image');

/** The size of the starter set's drawings, in pixels. */
export const DRAWING = {width: 1280, height: 600};

const DRAWINGS = '/media/starter-';

export const drawingUrlOf = (key) => `${DRAWINGS}${key}.png`;

export const isDrawing = (url) => url.startsWith(DRAWINGS);
