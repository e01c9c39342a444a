import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { useFonts } from 'expo-font';
import { type ReactElement, useEffect, useState } from 'react';

import { ScenarioSection } from './controls/ScenarioSection';
import { SimulationControls } from './controls/SimulationControls';
import type { PreviewSession } from './PreviewSession';

/** The app runs in an iframe, because its layout, menus and dialogs measure the window. */
export function WideLayout({ scenarioName }: { scenarioName: string | null }): ReactElement {
  const [session, setSession] = useState<PreviewSession | null>(null);
  useFonts({ Nunito_400Regular, Nunito_700Bold });

  useEffect(() => {
    const readSession = (): void => setSession(window.preview);
    window.addEventListener('previewstart', readSession);
    return () => window.removeEventListener('previewstart', readSession);
  }, []);

  return (
    <main className="wide-layout">
      <iframe className="phone-frame" title="Simulated phone" src={location.href} />
      <aside className="simulation" aria-label="Simulation controls">
        <h1>Sixpip preview</h1>
        <ScenarioSection scenarioName={scenarioName} />
        {session !== null && <SimulationControls session={session} />}
      </aside>
    </main>
  );
}
