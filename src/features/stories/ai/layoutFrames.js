import {
  createFrame,
  createPhotoLayer,
  createTextLayer,
  getCoverScale,
} from '../document/factories';
import { CANVAS_HEIGHT, SAFE_AREA_BOTTOM, SAFE_AREA_TOP } from '../document/format';
import { getFontIndex } from '../renderer/fonts';
import { BLACK, BUTTER, WHITE } from '../renderer/palette';
import { balanceLines, estimateTextHeight } from '../renderer/textMetrics';

/** In canvas units. */
const BLOCK_GAP = 24;
const SAFE_AREA_MARGIN = 30;
const MAX_STACK_HEIGHT = SAFE_AREA_BOTTOM - SAFE_AREA_TOP - 2 * SAFE_AREA_MARGIN;
const SHORT_HEADLINE_LENGTH = 32;

/** Every block has a highlight, so that it is legible over any photo. */
function createTextPayloads({ headline, body, callToAction }) {
  return [
    {
      text: headline,
      fontIndex: getFontIndex('Elegant'),
      fontSize: headline.length <= SHORT_HEADLINE_LENGTH ? 96 : 76,
      color: WHITE,
      highlight: 'solid',
    },
    {
      text: body,
      fontIndex: getFontIndex('Modern'),
      fontSize: 44,
      color: WHITE,
      highlight: 'translucent',
    },
    {
      text: callToAction,
      fontIndex: getFontIndex('Strong'),
      fontSize: 58,
      color: BUTTER,
      highlight: 'solid',
    },
  ]
    .filter((payload) => payload.text)
    .map(balanceLines);
}

function getStackTop(textPosition, stackHeight) {
  switch (textPosition) {
    case 'top':
      return SAFE_AREA_TOP + SAFE_AREA_MARGIN;
    case 'bottom':
      return SAFE_AREA_BOTTOM - SAFE_AREA_MARGIN - stackHeight;
    default:
      return (SAFE_AREA_TOP + SAFE_AREA_BOTTOM - stackHeight) / 2;
  }
}

/** Stacks the blocks, scaled down if they are taller than the safe area. */
function layoutTextLayers(writtenFrame) {
  const payloads = createTextPayloads(writtenFrame);
  const heights = payloads.map(estimateTextHeight);
  const stackHeight = heights.reduce((total, height) => total + BLOCK_GAP + height);
  const scale = Math.min(MAX_STACK_HEIGHT / stackHeight, 1);

  let top = getStackTop(writtenFrame.textPosition, stackHeight * scale);
  return payloads.map((payload, index) => {
    const y = (top + (heights[index] * scale) / 2) / CANVAS_HEIGHT;
    top += (heights[index] + BLOCK_GAP) * scale;
    return createTextLayer(payload, { y, scale });
  });
}

/** Turns the model's `writtenFrames` into frames of editable text over `photos`. */
export function layoutWrittenFrames(writtenFrames, photos) {
  return writtenFrames.map((writtenFrame) => {
    const photo = photos.find(({ mediaKey }) => mediaKey === writtenFrame.photoKey);
    return createFrame({
      background: BLACK,
      layers: [
        createPhotoLayer(photo, { scale: getCoverScale(photo.aspectRatio) }),
        ...layoutTextLayers(writtenFrame),
      ],
    });
  });
}
