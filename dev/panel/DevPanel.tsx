import type { Services } from '@/src/data/services/types';
import { DOCUMENT_KEY } from '@/src/data/storage/storageKeys';
import { reloadAppAsync } from 'expo';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { PanelButton, PanelGroup } from './controls';
import { WidgetStandIn } from './WidgetStandIn';
import type { FakeWidget } from '../fakes/createFakeWidget';
import { OUTCOME_OPTIONS, type Outcomes } from '../fakes/outcomes';
import { DATA_SETS } from '../samples/dataSets';

export interface DevPanelProps {
  services: Services;
  outcomes: Outcomes;
  widget: FakeWidget;
}

export function DevPanel({ services, outcomes, widget }: DevPanelProps): ReactNode {
  const [selectedOutcomes, setSelectedOutcomes] = useState<Record<string, string>>({ ...outcomes });

  function selectOutcome(name: string, outcome: string): void {
    Object.assign(outcomes, { [name]: outcome });
    setSelectedOutcomes({ ...outcomes });
  }

  async function loadDataSet(storedText: string): Promise<void> {
    selectOutcome('storageWrite', 'ok');
    await services.storage.setItem(DOCUMENT_KEY, storedText);
    await reloadAppAsync();
  }

  return (
    <ScrollView>
      <PanelGroup title="Replace the stored data">
        {Object.entries(DATA_SETS).map(([name, createStoredText]) => (
          <PanelButton key={name} label={name} onPress={() => void loadDataSet(createStoredText())} />
        ))}
      </PanelGroup>
      {Object.entries(OUTCOME_OPTIONS).map(([name, options]) => (
        <PanelGroup key={name} title={`Outcome: ${name}`}>
          {options.map((outcome) => (
            <PanelButton
              key={outcome}
              label={outcome}
              isSelected={selectedOutcomes[name] === outcome}
              onPress={() => selectOutcome(name, outcome)}
            />
          ))}
        </PanelGroup>
      ))}
      <WidgetStandIn widget={widget} />
    </ScrollView>
  );
}
