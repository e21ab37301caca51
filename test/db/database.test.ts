import { createDatabase } from '../../src/db/database';
import { applyMigrations, NewerDatabaseError } from '../../src/db/migrate';
import { createFakeDatabaseFile, createTestDatabase } from '../fakes/database';

const INSERT_SETTING = "INSERT INTO settings (name, value_json) VALUES (?, '1')";

describe('createDatabase', () => {
  it('enforces foreign keys', async () => {
    expect(await createTestDatabase().getRows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });

  it('rolls back a transaction that rejects', async () => {
    const database = createTestDatabase();
    const result = database.runTransaction(async (transaction) => {
      await transaction.run(INSERT_SETTING, ['first']);
      throw new Error('Cancelled.');
    });
    await expect(result).rejects.toThrow('Cancelled.');
    expect(await database.getRows('SELECT name FROM settings')).toEqual([]);
  });

  it('keeps a write that was issued during a transaction that rolls back', async () => {
    const database = createTestDatabase();
    await Promise.allSettled([
      database.runTransaction(async (transaction) => {
        await transaction.run(INSERT_SETTING, ['inside']);
        throw new Error('Cancelled.');
      }),
      database.run(INSERT_SETTING, ['outside']),
    ]);
    expect(await database.getRows('SELECT name FROM settings')).toEqual([{ name: 'outside' }]);
  });

  it('opens again after a failure to open', async () => {
    const databaseFile = createFakeDatabaseFile();
    jest.spyOn(databaseFile, 'open').mockRejectedValueOnce(new Error('File is locked.'));
    const database = createDatabase(databaseFile);
    await expect(database.getRows('SELECT 1')).rejects.toThrow('File is locked.');
    expect(await database.getRows('SELECT 1 AS value')).toEqual([{ value: 1 }]);
  });
});

describe('applyMigrations', () => {
  const CREATE_TABLE = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('kept');";

  it('runs only the migrations that the database lacks', async () => {
    const connection = await createFakeDatabaseFile().open();
    await applyMigrations(connection, [CREATE_TABLE]);
    await applyMigrations(connection, [CREATE_TABLE, 'ALTER TABLE notes ADD COLUMN title TEXT']);
    expect(await connection.getRows('SELECT * FROM notes')).toEqual([{ body: 'kept', title: null }]);
  });

  it('leaves the data unchanged when a migration fails part-way', async () => {
    const connection = await createFakeDatabaseFile().open();
    await expect(applyMigrations(connection, [CREATE_TABLE, 'DELETE FROM notes; INVALID'])).rejects.toBeDefined();
    expect(await connection.getRows('SELECT * FROM notes')).toEqual([{ body: 'kept' }]);
  });

  it('refuses a database from a newer release', async () => {
    const connection = await createFakeDatabaseFile().open();
    await connection.runScript('PRAGMA user_version = 2');
    await expect(applyMigrations(connection, [CREATE_TABLE])).rejects.toThrow(NewerDatabaseError);
  });
});
