import {
  mdiAlertCircleOutline,
  mdiCheck,
  mdiCheckCircle,
  mdiCircleHalfFull,
  mdiCircleOutline,
  mdiClose,
  mdiCloseCircleOutline,
  mdiCloudUploadOutline,
  mdiMinus,
} from '@mdi/js';

/** How each status looks: `icon` beside its name, and `mark` alone under a date. */
export const STATUS_LOOKS = {
  done: {tone: 'good', icon: mdiCheck, mark: mdiCheckCircle},
  partial: {tone: 'good', icon: mdiCircleHalfFull, mark: mdiCircleHalfFull},
  pending: {
    tone: 'warning',
    icon: mdiCloudUploadOutline,
    mark: mdiCloudUploadOutline,
  },
  refused: {
    tone: 'bad',
    icon: mdiAlertCircleOutline,
    mark: mdiAlertCircleOutline,
  },
  missed: {tone: 'bad', icon: mdiClose, mark: mdiCloseCircleOutline},
  todo: {tone: 'info', mark: mdiCircleOutline},
  ahead: {tone: 'neutral', mark: mdiCircleOutline},
  rest: {tone: 'neutral', mark: mdiMinus},
};
