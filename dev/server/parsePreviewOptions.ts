import { parseArgs } from 'node:util';

import { z } from 'zod';

interface PreviewOptions {
  /** 0 selects a free port. */
  port: number;
  isLive: boolean;
}

const portSchema = z.coerce.number().pipe(z.int().min(1024).max(65_535).or(z.literal(0)));

export function parsePreviewOptions(args: string[]): PreviewOptions {
  const { values } = parseArgs({
    args,
    options: {
      port: { type: 'string', default: '8081' },
      live: { type: 'boolean', default: false },
    },
  });
  const portResult = portSchema.safeParse(values.port);
  if (!portResult.success) {
    throw new Error(`--port must be 0 or an integer from 1024 to 65535, but is "${values.port}"`);
  }
  return { port: portResult.data, isLive: values.live };
}
