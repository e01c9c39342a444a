import { createRepositories } from '@/services/storage/createRepositories';
import { createSampleEvent } from '@dev/sampleHistory';

import { FakeDatabase } from './FakeDatabase';

function openRepository(database: FakeDatabase) {
  return createRepositories((options) => database.createAdapter(options)).syncEvents;
}

beforeEach(() => jest.useFakeTimers());

test('a second connection reads what the first one wrote', async () => {
  const database = new FakeDatabase();
  const event = await openRepository(database).addEvent(createSampleEvent());

  expect(await openRepository(database).getEventPage(10)).toEqual([event]);
});

test('starts no timer', async () => {
  await openRepository(new FakeDatabase()).addEvent(createSampleEvent());

  expect(jest.getTimerCount()).toBe(0);
});

test('a stalled write stays pending until it is resumed', async () => {
  const database = new FakeDatabase();
  const repository = openRepository(database);
  database.stallOperations('write');
  const pendingWrite = repository.addEvent(createSampleEvent());
  await jest.advanceTimersByTimeAsync(1000);
  expect(await repository.getEventPage(10)).toHaveLength(0);

  database.resumeOperations();
  await pendingWrite;

  expect(await repository.getEventPage(10)).toHaveLength(1);
});
