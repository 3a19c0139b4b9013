import { z } from 'zod';

import { systemClock } from '@/services/clock/clock';
import { createFaultyStorage } from '@dev/fakes/faultyStorage';
import { createMemoryStorage } from '@dev/fakes/memoryStorage';

import { openDatabase } from './database';
import { NewerFormatError } from './manifest';
import { quarantineReportsDocument } from './quarantine';

const defineCounter = (key) => ({ key, label: key, schema: z.int(), defaultValue: 0 });
const FIRST = defineCounter('first');
const SECOND = defineCounter('second');

const open = (storage, migrations) => openDatabase({ storage, clock: systemClock }, migrations);

function writeBoth(database, value) {
  return database.runTransaction(async ({ update }) => {
    await update(FIRST, () => value);
    await update(SECOND, () => value);
  });
}

async function readBothAfterRestart(storage, migrations) {
  const database = await open(storage, migrations);
  return database.runTransaction(async ({ read }) => [await read(FIRST), await read(SECOND)]);
}

async function createStorageWithBoth(value) {
  const storage = createMemoryStorage();
  await writeBoth(await open(storage), value);
  return storage;
}

/** Lets `writeCount` writes succeed, and fails every later one, as a killed process would. */
function interruptAfter(storage, writeCount) {
  let remainingCount = writeCount;
  return createFaultyStorage(
    storage,
    (operation) => operation === 'writes' && remainingCount-- <= 0,
  );
}

describe('transactions', () => {
  test('a committed write survives a restart', async () => {
    expect(await readBothAfterRestart(await createStorageWithBoth(1))).toEqual([1, 1]);
  });

  test('a step that cannot be journaled is reported and changes nothing', async () => {
    const storage = await createStorageWithBoth(1);
    const database = await open(interruptAfter(storage, 0));

    await expect(writeBoth(database, 2)).rejects.toThrow();

    expect(database.cache.getState()).toEqual({});
    expect(await readBothAfterRestart(storage)).toEqual([1, 1]);
  });

  test.each([1, 2, 3])(
    'a step interrupted after %d writes is whole at the next start',
    async (writeCount) => {
      const storage = await createStorageWithBoth(1);

      await writeBoth(await open(interruptAfter(storage, writeCount)), 2);

      expect(await readBothAfterRestart(storage)).toEqual([2, 2]);
    },
  );

  test('a half-applied step is not lost when the next step is journaled', async () => {
    const storage = await createStorageWithBoth(1);
    let writeCount = 0;
    const database = await open(
      createFaultyStorage(storage, (operation) => operation === 'writes' && ++writeCount === 3),
    );
    await writeBoth(database, 2);

    await database.runTransaction(({ update }) => update(FIRST, () => 3));

    expect(await readBothAfterRestart(storage)).toEqual([3, 2]);
  });

  test('concurrent steps see each other’s writes', async () => {
    const storage = createMemoryStorage();
    const database = await open(storage);
    const increment = () =>
      database.runTransaction(({ update }) => update(FIRST, (value) => value + 1));

    await Promise.all([increment(), increment(), increment()]);

    expect(await readBothAfterRestart(storage)).toEqual([3, 0]);
  });

  test('a value that fails its schema is refused', async () => {
    const database = await open(createMemoryStorage());

    await expect(writeBoth(database, NaN)).rejects.toThrow();
  });
});

describe('an unreadable value', () => {
  async function createDamagedStorage(text = '{"cut') {
    const storage = await createStorageWithBoth(1);
    storage.entries.set('duskwell/1/first', text);
    return storage;
  }

  test.each(['{"cut', '"text"', ''])(
    '%j is set aside, and the other value still loads',
    async (text) => {
      const storage = await createDamagedStorage(text);

      expect(await readBothAfterRestart(storage)).toEqual([0, 1]);
      expect([...storage.entries]).toContainEqual([
        expect.stringContaining('quarantine/first/'),
        text,
      ]);
    },
  );

  test('is reported once', async () => {
    const storage = await createDamagedStorage();
    await readBothAfterRestart(storage);
    await readBothAfterRestart(storage);

    const reports = await (
      await open(storage)
    ).runTransaction(({ read }) => read(quarantineReportsDocument));

    expect(reports).toEqual([{ label: 'first' }]);
  });

  test('is left in place when it cannot be set aside', async () => {
    const storage = await createDamagedStorage();

    await expect(readBothAfterRestart(interruptAfter(storage, 0))).rejects.toThrow();

    expect(storage.entries.get('duskwell/1/first')).toBe('{"cut');
  });

  test('in the manifest is set aside, and the data still loads', async () => {
    const storage = createMemoryStorage();
    await (await open(storage)).replaceAll({ first: 4, second: 5 });
    storage.entries.set('duskwell/manifest', '{"cut');

    expect(await readBothAfterRestart(storage)).toEqual([4, 5]);
    expect([...storage.entries.values()]).toContain('{"cut');
  });

  test('in the journal is set aside, and the data still loads', async () => {
    const storage = await createStorageWithBoth(1);
    storage.entries.set('duskwell/journal', '[["cut');

    expect(await readBothAfterRestart(storage)).toEqual([1, 1]);
    expect([...storage.entries.values()]).toContain('[["cut');
  });
});

describe('format versions', () => {
  const doubleFirst = (documents) => ({ ...documents, first: documents.first * 2 });

  test('migrations run in order, once', async () => {
    const storage = await createStorageWithBoth(3);
    const migrations = [
      doubleFirst,
      (documents) => ({ ...documents, second: documents.first + 1 }),
    ];
    await open(storage, migrations);

    expect(await readBothAfterRestart(storage, migrations)).toEqual([6, 7]);
  });

  test.each([0, 1, 2, 3, 4])(
    'a migration interrupted after %d writes completes at the next start',
    async (writeCount) => {
      const storage = await createStorageWithBoth(3);
      await Promise.allSettled([open(interruptAfter(storage, writeCount), [doubleFirst])]);

      expect(await readBothAfterRestart(storage, [doubleFirst])).toEqual([6, 3]);
    },
  );

  test('data from a newer version is refused and left untouched', async () => {
    const storage = await createStorageWithBoth(3);
    await open(storage, [doubleFirst]);
    const entriesBefore = new Map(storage.entries);

    await expect(open(storage)).rejects.toThrow(NewerFormatError);

    expect(storage.entries).toEqual(entriesBefore);
  });
});

describe('erasing', () => {
  test('leaves no key', async () => {
    const storage = await createStorageWithBoth(1);

    await (await open(storage)).eraseAll();

    expect(storage.entries.size).toBe(0);
  });

  test('refuses a late write', async () => {
    const database = await open(await createStorageWithBoth(1));
    await database.eraseAll();

    await expect(writeBoth(database, 2)).rejects.toThrow('closed');
  });
});
