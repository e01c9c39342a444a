import type { ReactElement } from 'react';

import { findScenario } from '@dev/scenarios/scenarioGroups';
import { startScenario } from '@dev/scenarios/startScenario';

import { SimulatedPhone } from './SimulatedPhone';

export async function loadPhonePage(): Promise<ReactElement> {
  const scenarioName = new URLSearchParams(location.search).get('scenario') ?? 'first-launch';
  const scenario = findScenario(scenarioName);
  if (scenario === undefined) {
    throw new Error(`Unknown scenario "${scenarioName}"`);
  }
  const session = await startScenario(scenario);
  window.preview = session;
  return <SimulatedPhone session={session} />;
}
