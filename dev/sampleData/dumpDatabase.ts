import type { Database, SqlValue } from "@/types/services";

function formatLiteral(value: SqlValue): string {
  return typeof value === "string" ? `'${value.replaceAll("'", "''")}'` : String(value);
}

/** Returns a script that recreates `database` when it runs with foreign keys off. */
export async function dumpDatabase(database: Database): Promise<string> {
  const [version] = (await database.queryRows("PRAGMA user_version")) as { user_version: number }[];
  const schemaRows = (await database.queryRows(
    "SELECT type, name, sql FROM sqlite_schema WHERE sql IS NOT NULL",
  )) as { type: string; name: string; sql: string }[];

  const statements = [`PRAGMA user_version = ${version.user_version}`];
  for (const { type, name, sql } of schemaRows) {
    statements.push(sql);
    if (type !== "table") continue;
    for (const row of await database.queryRows(`SELECT * FROM ${name}`)) {
      const values = Object.values(row as Record<string, SqlValue>).map(formatLiteral);
      statements.push(`INSERT INTO ${name} VALUES (${values.join(", ")})`);
    }
  }
  return statements.map((statement) => `${statement};\n`).join("");
}
