/** Observes React's commits through the hook that React DevTools uses, in any build. */
import type {Page} from '@playwright/test';

interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  stateNode: unknown;
  memoizedProps: {children?: unknown};
}

declare global {
  interface Window {
    renderLog: string[][];
  }
}

const installCommitHook = () => {
  // An element keeps its props object until its component renders again.
  const committedProps = new WeakSet();

  const listRenderedTexts = (fiber: Fiber | null): string[] => {
    if (!fiber) {
      return [];
    }
    const {stateNode, memoizedProps, child, sibling} = fiber;
    const texts = [...listRenderedTexts(child), ...listRenderedTexts(sibling)];
    if (stateNode instanceof Element && !committedProps.has(memoizedProps)) {
      committedProps.add(memoizedProps);
      const {children} = memoizedProps;
      if (
        typeof children === 'string' &&
        !stateNode.closest('[aria-hidden=true]')
      ) {
        texts.push(children);
      }
    }
    return texts;
  };

  Object.assign(window, {
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      // If React ignores the hook, flushRenderLog throws instead of reporting no commits.
      inject() {
        window.renderLog = [];
      },
      onCommitFiberRoot: (_rendererId: number, root: {current: Fiber}) =>
        window.renderLog.push(listRenderedTexts(root.current)),
    },
  });
};

/** Call it before the app starts. */
export const startRenderLog = (page: Page) =>
  page.addInitScript(installCommitHook);

/** Returns the commits since the last call, each as the active screen's texts that it rendered. */
export const flushRenderLog = (page: Page) =>
  page.evaluate(() => window.renderLog.splice(0));
