/**
 * The story document, as stored on the device and sent to the server.
 *
 * A layer's position is a fraction of the canvas. Lengths inside a payload are
 * canvas units: pixels of the 1080 × 1920 export at `scale` 1.
 *
 * @typedef {object} Story
 * @property {string} id
 * @property {number} schemaVersion
 * @property {string} title
 * @property {string} updatedAt ISO 8601 UTC.
 * @property {number} version The last version stored by the server; 0 before the first sync.
 * @property {Frame[]} frames At least one, in `position` order.
 *
 * @typedef {object} Frame
 * @property {string} id
 * @property {number} position Equals the frame's index.
 * @property {string} background One `#RRGGBB` colour, or 2–4 comma-separated
 *   colours for a top-to-bottom gradient.
 * @property {Layer[]} layers In `z` order, back to front.
 *
 * @typedef {object} Layer
 * @property {string} id
 * @property {'text' | 'sticker' | 'photo' | 'drawing'} kind
 * @property {number} x Centre, as a fraction of the canvas width.
 * @property {number} y Centre, as a fraction of the canvas height.
 * @property {number} scale
 * @property {number} rotation Clockwise degrees, from -180 to 180.
 * @property {number} z Equals the layer's index.
 * @property {TextPayload | StickerPayload | PhotoPayload | DrawingPayload} payload
 *
 * @typedef {object} TextPayload
 * @property {string} text
 * @property {number} fontIndex 0–7.
 * @property {string} color `#RRGGBB`.
 * @property {'left' | 'center' | 'right'} alignment
 * @property {number} fontSize
 * @property {'none' | 'solid' | 'translucent'} highlight
 *
 * @typedef {object} StickerPayload
 * @property {string} stickerId
 *
 * @typedef {object} PhotoPayload At `scale` 1 a photo is as wide as the canvas.
 * @property {string} mediaKey Generated on the device; unchanged by the upload.
 * @property {number} aspectRatio Width divided by height.
 *
 * @typedef {object} DrawingPayload
 * @property {number} width
 * @property {number} height
 * @property {Stroke[]} strokes
 *
 * @typedef {object} Stroke
 * @property {string} color `#RRGGBB`.
 * @property {number} width
 * @property {number[]} points Integers `[x0, y0, x1, y1, …]`, from the drawing's top left corner.
 */

export const SCHEMA_VERSION = 1;

export const CANVAS_WIDTH = 1080;
export const CANVAS_HEIGHT = 1920;
export const CANVAS_ASPECT_RATIO = CANVAS_WIDTH / CANVAS_HEIGHT;

/** The network draws its own controls above and below these canvas coordinates. */
export const SAFE_AREA_TOP = 250;
export const SAFE_AREA_BOTTOM = 1580;

export const MAX_TITLE_LENGTH = 80;
export const MAX_FRAME_COUNT = 20;
export const MAX_LAYERS_PER_FRAME = 50;
export const MAX_TEXT_LENGTH = 500;
export const MAX_POINTS_PER_STROKE = 2000;
/** Keeps a serialised story below Android's 2 MB limit for one storage row. */
export const MAX_STROKE_POINTS_PER_STORY = 60000;

/** How far `x` and `y` may lie outside the range 0–1. */
export const MAX_LAYER_OVERHANG = 2;
export const MIN_LAYER_SCALE = 0.15;
export const MAX_LAYER_SCALE = 8;
export const MIN_FONT_SIZE = 36;
export const MAX_FONT_SIZE = 200;

export const DEFAULT_BACKGROUND = '#5B21B6,#F472B6,#FDBA74';
