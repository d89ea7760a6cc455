import { OUTPUT_DIRECTORY, visitScenarios } from './visit-scenarios';

console.log(`Writing screenshots to ${OUTPUT_DIRECTORY}`);
void visitScenarios((page, variantName) =>
  page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}.png` }),
);
