import { buildLayer, buildTextLayer } from './storyEditor';

const COLUMN_COUNT = 5;

/** Returns a frame with a grid of stickers and texts. The first layer is a sticker. */
export function buildCrowdedFrame(layerCount) {
  const layers = Array.from({ length: layerCount }, (_, index) => {
    const transform = {
      x: 0.14 + (index % COLUMN_COUNT) * 0.18,
      y: 0.25 + Math.floor(index / COLUMN_COUNT) * 0.1,
      scale: 0.6,
    };
    return index % 2 === 0
      ? buildLayer('sticker', { stickerId: 'party-popper' }, transform)
      : buildTextLayer({ text: `No. ${index}`, fontIndex: index % 8 }, transform);
  });
  return { background: '#5B21B6,#F472B6', layers };
}

/** Runs in the page. A layer component that has a new props object has rendered. */
function installCommitHook() {
  const seenProps = new WeakSet();
  window.renderedLayerIds = new Set();

  function visitFibers(firstFiber) {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      const props = fiber.memoizedProps;
      if (props?.layer && props.unitSize && !seenProps.has(props)) {
        seenProps.add(props);
        window.renderedLayerIds.add(props.layer.id);
      }
      visitFibers(fiber.child);
    }
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (rendererId, root) => visitFibers(root.current),
  };
}

/**
 * Call before the app opens. Returns a function that resolves with the IDs of
 * the layers that React has rendered since the previous call.
 */
export async function recordLayerRenders(page) {
  await page.addInitScript(installCommitHook);
  return () =>
    page.evaluate(() => {
      const layerIds = Array.from(window.renderedLayerIds);
      window.renderedLayerIds.clear();
      return layerIds;
    });
}
