import type { ReactElement } from 'react';

import { findScenario } from '@dev/scenarios/scenarioGroups';
import { startScenario } from '@dev/scenarios/startScenario';

import { startPersistentInstall } from './install/startPersistentInstall';
import type { PreviewSession } from './PreviewSession';
import { SimulatedPhone } from './SimulatedPhone';
import { connectPipAudio } from './system/connectPipAudio';

async function startSession(scenarioName: string | null): Promise<PreviewSession> {
  if (scenarioName === null) {
    return startPersistentInstall();
  }
  const scenario = findScenario(scenarioName);
  if (scenario === undefined) {
    throw new Error(`Scenario "${scenarioName}" is not defined in dev/scenarios/`);
  }
  return startScenario(scenario);
}

export async function loadPhonePage(scenarioName: string | null): Promise<ReactElement> {
  const session = await startSession(scenarioName);
  connectPipAudio(session.phone.pipPlayer);
  window.preview = session;
  // In the wide layout this page is an iframe, and its parent holds the controls.
  window.parent.preview = session;
  window.parent.dispatchEvent(new Event('previewstart'));
  return <SimulatedPhone session={session} />;
}
