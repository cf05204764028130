import type { Page } from 'playwright-core';
import { openTab, pressButton, scrollToHeading } from './pageActions';
import type { PageOptions } from './previewBrowser';

type Step = (page: Page) => Promise<void>;

/** One state of one screen, for the screenshots and the accessibility tests. */
export interface Scene extends Pick<PageOptions, 'query' | 'prepare'> {
  /** Brings a newly launched app to the state. */
  show?: Step;
}

export type Scenes = Record<string, Scene>;

export function chainSteps(...steps: Step[]): Step {
  return async page => {
    for (const step of steps) {
      await step(page);
    }
  };
}

export function createPressStep(buttonName: string | RegExp): Step {
  return page => pressButton(page, buttonName);
}

export function createTabStep(tabLabel: string): Step {
  return page => openTab(page, tabLabel);
}

export function createScrollStep(headingName: string): Step {
  return page => scrollToHeading(page, headingName);
}
