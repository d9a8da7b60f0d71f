import { findSticker } from '../../renderer/stickers';

const MOVE_STEP = 0.05;
const SCALE_STEP = 1.2;
const ROTATION_STEP = 15;

/** The screen reader's equivalents of dragging, pinching and rotating. */
export const TRANSFORM_ACTIONS = {
  moveUp: { label: 'Move up', getChange: ({ y }) => ({ y: y - MOVE_STEP }) },
  moveDown: { label: 'Move down', getChange: ({ y }) => ({ y: y + MOVE_STEP }) },
  moveLeft: { label: 'Move left', getChange: ({ x }) => ({ x: x - MOVE_STEP }) },
  moveRight: { label: 'Move right', getChange: ({ x }) => ({ x: x + MOVE_STEP }) },
  enlarge: { label: 'Make larger', getChange: ({ scale }) => ({ scale: scale * SCALE_STEP }) },
  shrink: { label: 'Make smaller', getChange: ({ scale }) => ({ scale: scale / SCALE_STEP }) },
  rotateRight: {
    label: 'Rotate right',
    getChange: ({ rotation }) => ({ rotation: rotation + ROTATION_STEP }),
  },
  rotateLeft: {
    label: 'Rotate left',
    getChange: ({ rotation }) => ({ rotation: rotation - ROTATION_STEP }),
  },
};

export const LAYER_ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  ...Object.entries(TRANSFORM_ACTIONS).map(([name, { label }]) => ({ name, label })),
];

export function getLayerLabel({ kind, payload }) {
  switch (kind) {
    case 'text':
      return `Text: ${payload.text}`;
    case 'sticker':
      return `Sticker: ${findSticker(payload.stickerId)?.label ?? 'Unknown'}`;
    case 'photo':
      return 'Photo';
    default:
      return 'Drawing';
  }
}
