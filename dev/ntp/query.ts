import { createNtpTimeSource } from '@/services/ntp/createNtpTimeSource';

import { createNodePlatform } from './createNodePlatform';
import { runQueryCommand, USAGE_EXIT_CODE } from './runQueryCommand';

async function printQueryResult(): Promise<void> {
  const timeSource = createNtpTimeSource(createNodePlatform());
  const { exitCode, output } = await runQueryCommand(process.argv.slice(2), timeSource);
  const stream = exitCode === USAGE_EXIT_CODE ? process.stderr : process.stdout;
  stream.write(`${output}\n`);
  process.exitCode = exitCode;
}

void printQueryResult();
