import { openDatabase } from "@/database/openDatabase";

import { openNodeConnection } from "../../dev/node/nodeConnection";

const CREATE_NOTES = "CREATE TABLE notes (text TEXT NOT NULL)";

function insertNote(database, text) {
  return database.write(["notes"], (transaction) => transaction.run("INSERT INTO notes VALUES (?)", [text]));
}

it("rolls back a transaction that throws", async () => {
  const database = await openDatabase(openNodeConnection(), [CREATE_NOTES]);

  const write = database.write(["notes"], async (transaction) => {
    await transaction.run("INSERT INTO notes VALUES ('uncommitted')");
    throw new Error("simulated failure");
  });
  const concurrentRead = database.queryRows("SELECT * FROM notes");

  await expect(write).rejects.toThrow("simulated failure");
  expect(await concurrentRead).toEqual([]);
});

it("accepts a write after a failed one", async () => {
  const database = await openDatabase(openNodeConnection(), [CREATE_NOTES]);
  await expect(insertNote(database, null)).rejects.toThrow();

  await insertNote(database, "second");

  expect(await database.queryRows("SELECT * FROM notes")).toEqual([{ text: "second" }]);
});

it("announces a commit only to subscribers of the changed table", async () => {
  const database = await openDatabase(openNodeConnection(), [CREATE_NOTES]);
  const notifiedTables = [];
  for (const table of ["notes", "other"]) database.subscribe([table], () => notifiedTables.push(table));

  await insertNote(database, "first");

  expect(notifiedTables).toEqual(["notes"]);
});

it("applies only the missing migrations and keeps existing rows", async () => {
  const connection = openNodeConnection();
  await insertNote(await openDatabase(connection, [CREATE_NOTES]), "kept");

  const database = await openDatabase(connection, [CREATE_NOTES, "ALTER TABLE notes ADD rank DEFAULT 1"]);

  expect(await database.queryRows("SELECT * FROM notes")).toEqual([{ text: "kept", rank: 1 }]);
});

it("refuses a database from a newer build", async () => {
  const connection = openNodeConnection();
  await openDatabase(connection, [CREATE_NOTES]);

  await expect(openDatabase(connection, [])).rejects.toThrow("user_version is 1");
});
