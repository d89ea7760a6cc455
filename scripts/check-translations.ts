import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';

/** Compares the messages in the source with the catalogs, without writing either. */
async function listProblems(): Promise<string[]> {
  const config = getConfig();
  const problems: string[] = [];
  for (const catalog of await getCatalogs(config)) {
    const sourceMessages = (await catalog.collect()) ?? {};
    for (const locale of config.locales) {
      const entries = await catalog.read(locale);
      const missingIds = Object.keys(sourceMessages).filter((id) => !entries[id]?.translation);
      const unusedIds = Object.keys(entries).filter((id) => !(id in sourceMessages));
      problems.push(
        ...missingIds.map((id) => `${locale}: missing "${sourceMessages[id]?.message ?? id}"`),
        ...unusedIds.map((id) => `${locale}: unused "${entries[id]?.message ?? id}"`),
      );
    }
  }
  return problems;
}

void listProblems().then((problems) => {
  if (problems.length > 0) {
    console.error(
      [...problems, 'Run `npm run translations`, then translate the new messages.'].join('\n'),
    );
    process.exitCode = 1;
  }
});
