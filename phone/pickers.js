import {getDocumentAsync} from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  VideoExportPreset,
} from 'expo-image-picker';
import {addLocalFile} from './localFiles.js';
import {requireCamera} from './permissions.js';
import {waitForModalDismissal} from './modalDismissal.js';

// Android's file providers disagree about what a CSV file is.
const DOCUMENT_TYPES = {
  csv: [
    'text/csv',
    'text/comma-separated-values',
    'text/plain',
    'application/csv',
    'application/vnd.ms-excel',
  ],
  xlsx: ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
};

// iPhones film in HEVC, which many browsers can't play.
const VIDEO = {
  mediaTypes: 'videos',
  videoExportPreset: VideoExportPreset.H264_1280x720,
};

// A minute in full HD stays within the upload limit.
const MAX_FILM_SECONDS = 60;

async function fileFrom(picker, options) {
  await waitForModalDismissal();
  const {canceled, assets} = await picker(options);
  if (canceled) return null;
  const [{uri, name, fileName, mimeType}] = assets;
  return addLocalFile(uri, {name: name ?? fileName, type: mimeType});
}

export const pickers = {
  pickPhoto: () =>
    fileFrom(launchImageLibraryAsync, {mediaTypes: 'images', quality: 0.9}),
  pickVideo: () => fileFrom(launchImageLibraryAsync, VIDEO),
  pickDocument: (extensions) =>
    fileFrom(getDocumentAsync, {
      type: extensions.flatMap((name) => DOCUMENT_TYPES[name] ?? '*/*'),
      copyToCacheDirectory: true,
    }),
  async filmVideo() {
    await requireCamera();
    return fileFrom(launchCameraAsync, {
      ...VIDEO,
      videoMaxDuration: MAX_FILM_SECONDS,
    });
  },
};
