import { DEFAULT_SCENARIO, type Scenario } from '../acceptance/driver';

/** Registered by the `test` variant in app.config.ts. */
const BASE_URL = 'tempo-detector-test://launch';
const QUERY_PREFIX = '?scenario=';

export function formatScenarioUrl(scenario: Partial<Scenario>, baseUrl = BASE_URL): string {
  return baseUrl + QUERY_PREFIX + encodeURIComponent(JSON.stringify(scenario));
}

export function parseScenarioUrl(url: string | null): Scenario {
  const encodedJson = url?.split(QUERY_PREFIX)[1] ?? '{}';
  return { ...DEFAULT_SCENARIO, ...JSON.parse(decodeURIComponent(encodedJson)) };
}
