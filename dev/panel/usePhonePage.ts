import { useState } from 'react';
import { flushSync } from 'react-dom';

/** The page that the phone frame shows. */
export interface PhonePage {
  url: string;
  /** Empty for the persistent profile. */
  scenarioName: string;
  /** Changes whenever the frame must load its page again. */
  loadCount: number;
  openScenario(name: string): void;
  resetProfile(): void;
}

function getScenarioParameter(): string {
  return new URLSearchParams(window.location.search).get('scenario') ?? '';
}

export function usePhonePage(): PhonePage {
  const [loadCount, setLoadCount] = useState(0);

  function openScenario(name: string): void {
    window.history.replaceState(null, '', name === '' ? '/' : `/?scenario=${name}`);
    setLoadCount(count => count + 1);
  }

  function resetProfile(): void {
    // The frame is replaced first, so that the outgoing app cannot write its data again.
    flushSync(() => openScenario(''));
    localStorage.clear();
  }

  return {
    url: `/phone${window.location.search}`,
    scenarioName: getScenarioParameter(),
    loadCount,
    openScenario,
    resetProfile,
  };
}
