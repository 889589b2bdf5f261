import { common } from './common.js';
import { MB } from '../../../protocol/limits.js';

const KB = 1024;

// Rounded up, so that a file just over the limit never reads as within it.
const size = (bytes) => (bytes < MB ? `${Math.ceil(bytes / KB)} KB` : `${Math.ceil((bytes / MB) * 10) / 10} MB`);

const REFUSALS = {
  camera: () => 'Household may not use the camera. Allow it in this phone’s Settings, or use Photo library.',
  empty: () => 'This file is empty.',
  format: ({ format }) =>
    `This device cannot read ${format} pictures. Save it as a JPEG, or take a screenshot of it, and attach that.`,
  'too-large': ({ scalable, size: bytes }) =>
    `This file is ${size(bytes)}, and the limit is 10 MB. ${
      scalable ? 'Add it with Photo library to have it scaled down.' : 'Attach a smaller copy, or split it.'
    }`,
  unreadable: () => 'This picture is damaged, or too big for this device to open.',
  unsupported: () => 'This is not a PDF or a picture. Save or print it as a PDF, and attach that.',
};

const STATES = {
  'disk-full': 'Not on this device: it is out of space',
  downloading: 'Downloading',
  here: 'On this device',
  queued: 'Waiting to download',
  staged: 'Added when you save',
  unsent: 'On this device, waiting to upload',
  uploading: 'Uploading',
  waiting: 'Waiting for the device that added it',
  wifi: 'Waiting for Wi-Fi',
};

const VIEWER_PROBLEMS = {
  damaged: {
    text: 'It is fetched again from the server, or from another device in your household that has it.',
    title: 'This copy is damaged',
  },
  'disk-full': { text: 'Free some space and try again. The file is not lost.', title: 'This device is out of space' },
  gone: { text: 'It may be in the trash.', title: 'This attachment was removed' },
  'not-found': {
    text: 'It arrives once the device that added it is online with Household open.',
    title: 'This file is on its way',
  },
  offline: { text: 'Connect to the internet to download it.', title: 'This file is not on this device yet' },
  unknown: { text: 'It is neither a picture nor a PDF.', title: 'This file cannot be shown' },
  unreadable: { text: 'Another app may be able to open it: use Share.', title: 'This file cannot be shown' },
};

const files = {
  add: 'Attach a photo or PDF',
  adding: 'Attaching',
  addingOne: (number, total) => `Encrypting ${number} of ${total}`,
  camera: 'Take a photo',
  dropUnsaved: {
    action: 'Remove',
    text: 'It has not been saved, so it does not go to the trash.',
    title: 'Remove this file?',
  },
  files: 'Choose a file',
  filesCaption: 'A PDF or a picture, up to 10 MB',
  interrupted: 'The form closed before the files were ready, so they were not attached.',
  library: 'Photo library',
  name: 'Name',
  noRoom: 'Your household’s plan has no room for more attachments. Remove one that you no longer need.',
  notAttached: (name) => `Not attached: ${name}`,
  nothingAttached: 'Nothing was attached',
  open: (name, state) => `Open ${name}, ${state}`,
  options: (name) => `Options for ${name}`,
  page: (number, total) => `Page ${number} of ${total}`,
  partial: 'Some of this PDF cannot be shown here. Use Share to open it in another app.',
  password: {
    action: 'Open',
    label: 'PDF password',
    text: 'Whoever made it gave it a password. What you type here is not kept.',
    title: 'This PDF is locked',
    wrong: 'That password did not open it.',
  },
  photoName: (moment) => `Photo ${moment}`,
  refusal: (error) => REFUSALS[error.reason]?.(error) ?? common.problem(error),
  removed: 'Attachment moved to the trash',
  rename: 'Rename',
  size,
  someRefused: (amount) => `${common.count(amount, 'file')} could not be attached. The reason is under the list.`,
  states: STATES,
  title: 'Attachments',
  transferNow: 'Use mobile data',
  viewerProblem: (error) =>
    VIEWER_PROBLEMS[error.reason] ?? { text: common.problem(error), title: 'This file did not open' },
  zoom: (factor) => `${Math.round(factor * 100)}%`,
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};

export { files };
