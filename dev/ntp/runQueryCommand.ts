import { parseArgs } from 'node:util';

import { z } from 'zod';

import { parseServerAddress } from '@/models/ServerAddress';
import { DEFAULT_SETTINGS, settingsSchema } from '@/models/Settings';
import type { TimeSource } from '@/services/ntp/TimeSource';
import { TimeSourceError } from '@/services/ntp/TimeSourceError';

export const USAGE_EXIT_CODE = 2;

const USAGE =
  'Usage: npm run --silent ntp:query -- SERVER [--protocol ntp|sntp|burst] [--timeout-ms N]';

const argumentsSchema = z.object({
  servers: z.tuple([z.string()], 'Expected exactly one SERVER'),
  protocol: z
    .string()
    .toLowerCase()
    .pipe(settingsSchema.shape.protocol)
    .default(DEFAULT_SETTINGS.protocol),
  'timeout-ms': z
    .string()
    .transform(Number)
    .pipe(settingsSchema.shape.timeoutMs)
    .default(DEFAULT_SETTINGS.timeoutMs),
});

type CommandArguments = z.infer<typeof argumentsSchema>;

interface CommandResult {
  exitCode: number;
  /** One JSON object, or plain text for `--help` and with `USAGE_EXIT_CODE`. */
  output: string;
}

export async function runQueryCommand(
  args: string[],
  timeSource: TimeSource,
): Promise<CommandResult> {
  if (args.includes('--help')) {
    return { exitCode: 0, output: USAGE };
  }
  let commandArguments: CommandArguments;
  try {
    commandArguments = parseArguments(args);
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    return { exitCode: USAGE_EXIT_CODE, output: `${cause}\n${USAGE}` };
  }
  return queryServer(commandArguments, timeSource);
}

function parseArguments(args: string[]): CommandArguments {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { protocol: { type: 'string' }, 'timeout-ms': { type: 'string' } },
  });
  return argumentsSchema.parse({ servers: positionals, ...values });
}

async function queryServer(
  { servers: [server], protocol, 'timeout-ms': timeoutMs }: CommandArguments,
  timeSource: TimeSource,
): Promise<CommandResult> {
  const parseResult = parseServerAddress(server);
  if (!parseResult.isValid) {
    return createErrorResult('invalidServer', parseResult.message);
  }
  try {
    const measurement = await timeSource.query(server, protocol, timeoutMs);
    return { exitCode: 0, output: JSON.stringify(measurement) };
  } catch (error) {
    if (error instanceof TimeSourceError) {
      return createErrorResult(error.code, error.message);
    }
    throw error;
  }
}

function createErrorResult(error: string, message: string): CommandResult {
  return { exitCode: 1, output: JSON.stringify({ error, message }) };
}
