import type { ReactElement } from 'react';

import { findScenario, SCENARIO_GROUPS } from '@dev/scenarios/scenarioGroups';

import { ControlSection } from './ControlSection';

const INSTALL_DESCRIPTION =
  'Real time, and real UDP through the relay. Settings and history survive a reload.';

export function ScenarioSection({ scenarioName }: { scenarioName: string | null }): ReactElement {
  return (
    <ControlSection title="Scenario">
      <div className="button-row">
        <select
          aria-label="Scenario"
          value={scenarioName ?? ''}
          onChange={({ target }) =>
            location.assign(target.value ? `/?scenario=${target.value}` : '/')
          }
        >
          <option value="">None: your own install</option>
          {Object.entries(SCENARIO_GROUPS).map(([area, group]) => (
            <optgroup key={area} label={area}>
              {Object.keys(group).map((name) => (
                <option key={name}>{name}</option>
              ))}
            </optgroup>
          ))}
        </select>
        <button
          onClick={() => (scenarioName === null ? location.replace('/?reset') : location.reload())}
        >
          Reset
        </button>
      </div>
      <p className="hint">
        {scenarioName === null ? INSTALL_DESCRIPTION : findScenario(scenarioName)?.description}
      </p>
    </ControlSection>
  );
}
