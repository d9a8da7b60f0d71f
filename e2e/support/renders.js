/** Runs in the page, where React reports each commit to its DevTools hook. */
function installCommitHook(rowPropNames) {
  // The fiber flag that React sets when it has called the component.
  const PERFORMED_WORK = 1;
  window.renderedRowIds = new Set();

  function visitFibers(firstFiber) {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      const row = fiber.memoizedProps?.[rowPropNames[fiber.type?.name]];
      // eslint-disable-next-line no-bitwise
      if (row && fiber.flags & PERFORMED_WORK) {
        window.renderedRowIds.add(row.id);
      }
      // A subtree that React skipped keeps the flags of an earlier commit.
      if (fiber.child !== fiber.alternate?.child) {
        visitFibers(fiber.child);
      }
    }
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (rendererId, root) => visitFibers(root.current),
  };
}

/**
 * Call before the app opens. `rowPropNames` maps a component's name to the prop that holds its row,
 * as in `{ LeadCard: 'lead' }`. Returns a function that resolves with the IDs of the rows that
 * React has rendered since the previous call.
 */
export async function recordRenders(page, rowPropNames) {
  await page.addInitScript(installCommitHook, rowPropNames);
  return () =>
    page.evaluate(() => {
      const rowIds = Array.from(window.renderedRowIds);
      window.renderedRowIds.clear();
      return rowIds;
    });
}
