/**
 * Immutable edits. Unchanged frames and layers keep their identity, so that
 * memoised components skip them, and an edit with no effect returns its input.
 */
import { cloneLayer } from './factories';
import { MAX_TEXT_LENGTH } from './format';

const DUPLICATE_OFFSET = 0.03;

function renumberItems(items, indexField) {
  return items.map((item, index) =>
    item[indexField] === index ? item : { ...item, [indexField]: index },
  );
}

function insertItems(items, newItems, index) {
  return [...items.slice(0, index), ...newItems, ...items.slice(index)];
}

function moveItem(items, id, toIndex) {
  const item = items.find((candidate) => candidate.id === id);
  if (!item || items[toIndex] === item) {
    return items;
  }
  const otherItems = items.filter((candidate) => candidate !== item);
  return insertItems(otherItems, [item], toIndex);
}

function replaceItem(items, id, update) {
  const updated = items.map((item) => (item.id === id ? update(item) : item));
  return updated.every((item, index) => item === items[index]) ? items : updated;
}

function setLayers(frame, layers) {
  return layers === frame.layers ? frame : { ...frame, layers: renumberItems(layers, 'z') };
}

export function insertFrames(frames, newFrames, index = frames.length) {
  return renumberItems(insertItems(frames, newFrames, index), 'position');
}

export function removeFrame(frames, frameId) {
  return renumberItems(
    frames.filter((frame) => frame.id !== frameId),
    'position',
  );
}

export function moveFrame(frames, frameId, toIndex) {
  const reordered = moveItem(frames, frameId, toIndex);
  return reordered === frames ? frames : renumberItems(reordered, 'position');
}

export function updateFrame(frames, frameId, update) {
  return replaceItem(frames, frameId, update);
}

export function setBackground(frame, background) {
  return frame.background === background ? frame : { ...frame, background };
}

export function findLayer(frame, layerId) {
  return frame.layers.find((layer) => layer.id === layerId);
}

/** Replaces the layer that has the same `id`, or else adds `layer` in front. */
export function putLayer(frame, layer) {
  const layers = findLayer(frame, layer.id)
    ? replaceItem(frame.layers, layer.id, () => layer)
    : [...frame.layers, layer];
  return setLayers(frame, layers);
}

export function insertLayers(frame, newLayers, index) {
  return setLayers(frame, insertItems(frame.layers, newLayers, index));
}

export function removeLayer(frame, layerId) {
  return findLayer(frame, layerId)
    ? setLayers(
        frame,
        frame.layers.filter((layer) => layer.id !== layerId),
      )
    : frame;
}

/** The server refuses NUL and an unpaired surrogate, both of which pasted text can contain. */
function isStorableCharacter(character) {
  const codePoint = character.codePointAt(0);
  return codePoint !== 0 && (codePoint < 0xd800 || codePoint > 0xdfff);
}

function sanitizeText(text) {
  return Array.from(text).filter(isStorableCharacter).slice(0, MAX_TEXT_LENGTH).join('').trim();
}

/** Stores a text layer, or removes it when its text is blank. */
export function putTextLayer(frame, layer) {
  const text = sanitizeText(layer.payload.text);
  return text
    ? putLayer(frame, { ...layer, payload: { ...layer.payload, text } })
    : removeLayer(frame, layer.id);
}

export function transformLayer(frame, layerId, transform) {
  const layers = replaceItem(frame.layers, layerId, (layer) =>
    Object.keys(transform).every((field) => layer[field] === transform[field])
      ? layer
      : { ...layer, ...transform },
  );
  return setLayers(frame, layers);
}

export function bringLayerToFront(frame, layerId) {
  return setLayers(frame, moveItem(frame.layers, layerId, frame.layers.length - 1));
}

export function sendLayerToBack(frame, layerId) {
  return setLayers(frame, moveItem(frame.layers, layerId, 0));
}

/** Returns a copy of `layer`, offset towards the centre so that both are visible. */
export function createOffsetCopy(layer) {
  const offsetFraction = (fraction) =>
    fraction + (fraction > 0.5 ? -DUPLICATE_OFFSET : DUPLICATE_OFFSET);
  return {
    ...cloneLayer(layer),
    x: offsetFraction(layer.x),
    y: offsetFraction(layer.y),
  };
}
