import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

// These concern a web page's keyboard navigation, which the phone app does not have.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

/** Returns one line for each element with a serious or critical violation. */
export async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().disableRules(BROWSER_ONLY_RULES).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`));
}
