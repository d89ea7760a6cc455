import { AxeBuilder } from '@axe-core/playwright';

import { reportFailure, visitScenarios } from './visit-scenarios';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// A phone scrolls by touch and by screen reader gestures, not by keyboard focus.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
// A covered screen of a stack, and an inactive tab. A phone detaches their views.
const COVERED_SCREEN_SELECTOR = '[style*="display: none"], [style*="z-index: -1"]';

void visitScenarios(async (page, variantName) => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(COVERED_SCREEN_SELECTOR)
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  for (const { id, nodes } of violations) {
    for (const { html, failureSummary = '' } of nodes) {
      reportFailure(`${variantName}: ${id}: ${failureSummary} ${html}`.replace(/\s+/g, ' '));
    }
  }
});
