import { useState, type ChangeEvent, type ReactElement } from 'react';
import type { FaultyStorage } from '../fakes/FaultyStorage';
import {
  applyConditions,
  CONDITION_LABELS,
  isCondition,
  type Condition,
} from '../scenarios/conditions';
import {
  DATA_EVENTS,
  MACHINE_EVENTS,
  type EventContext,
  type ScenarioEvent,
} from '../scenarios/events';
import type { BrowserFileService } from './BrowserFileService';

type DevPanelProps = {
  eventContext: Omit<EventContext, 'count'>;
  initialConditions: Set<Condition>;
  storage: FaultyStorage;
  files: BrowserFileService;
};

export function DevPanel({
  eventContext,
  initialConditions,
  storage,
  files,
}: DevPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [conditions, setConditions] = useState(initialConditions);
  const [count, setCount] = useState(3);
  const [lastEventLabel, setLastEventLabel] = useState('');

  function toggleCondition(condition: Condition): void {
    const newConditions = new Set(conditions);
    if (!newConditions.delete(condition)) {
      newConditions.add(condition);
    }
    applyConditions(newConditions, eventContext.simulation, storage);
    setConditions(newConditions);
  }

  function restartApp(): void {
    location.replace(`/?scenario=${[...conditions]}`);
  }

  async function resetData(): Promise<void> {
    await eventContext.storage.removeMany(await eventContext.storage.getAllKeys());
    localStorage.clear();
    location.replace('/');
  }

  function openFile({ target }: ChangeEvent<HTMLInputElement>): void {
    Array.from(target.files ?? []).forEach(file => files.openFile(file));
    target.value = '';
  }

  function renderEventButtons(
    events: Record<string, ScenarioEvent>,
    onApplied: (label: string) => void
  ): ReactElement[] {
    return Object.entries(events).map(([name, event]) => {
      const label = event.label.replace(/\bN\b/, String(count));
      const handleClick = async (): Promise<void> => {
        await event.applyEvent({ ...eventContext, count });
        onApplied(label);
      };
      return (
        <button key={name} onClick={handleClick}>
          {label}
        </button>
      );
    });
  }

  return (
    <>
      <button
        id="panel-tab"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      />
      <aside data-open={isOpen}>
        <h1>Dev panel</h1>
        <label>
          N{' '}
          <input
            type="number"
            min={1}
            value={count}
            onChange={event => setCount(Number(event.target.value))}
          />
        </label>
        <h2>Data</h2>
        {renderEventButtons(DATA_EVENTS, restartApp)}
        <button onClick={resetData}>Reset everything</button>
        <h2>Open a file with the app</h2>
        <input type="file" aria-label="Open a file with the app" onChange={openFile} />
        <h2>Conditions</h2>
        {Object.keys(CONDITION_LABELS)
          .filter(isCondition)
          .map(condition => (
            <label key={condition}>
              <input
                type="checkbox"
                checked={conditions.has(condition)}
                onChange={() => toggleCondition(condition)}
              />
              {CONDITION_LABELS[condition]}
            </label>
          ))}
        <h2>Machines</h2>
        {renderEventButtons(MACHINE_EVENTS, setLastEventLabel)}
        <p role="status">{lastEventLabel && `Applied: ${lastEventLabel}`}</p>
      </aside>
    </>
  );
}
