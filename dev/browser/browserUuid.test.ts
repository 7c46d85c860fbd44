import { createBrowserUuid } from './browserUuid';

const UUID_V4 = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

test('creates distinct version 4 UUIDs', () => {
  const uuids = Array.from({ length: 200 }, createBrowserUuid);
  expect(new Set(uuids.filter((uuid) => UUID_V4.test(uuid))).size).toBe(200);
});
