import type { FrameLocator, Page } from "@playwright/test";
import { cloneOldestSpot } from "@tests/setup/cloneSpot";

import type { Transaction } from "@/lib/database/connection";
import type { SqlValue } from "@/types/services";

import { getButton } from "./appSteps";

/** A browser resizes and encodes each photo on its main thread. */
const BUILD_TIMEOUT_MS = 120_000;

export async function openReportBuilder(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Reports" }).click();
  await getButton(page, "New report").click();
  await getButton(page, "Preview").waitFor();
}

export function getReportFrame(page: Page): FrameLocator {
  return page.getByTitle("Report preview").contentFrame();
}

export function waitForReport(page: Page): Promise<void> {
  return getReportFrame(page)
    .getByRole("heading", { level: 1 })
    .waitFor({ timeout: BUILD_TIMEOUT_MS });
}

/** Sends all writes as one script, because a round trip and a commit for each row take minutes. */
export async function cloneOldestPreviewSpot(page: Page, copyCount: number): Promise<void> {
  const statements: string[] = [];
  const recordingTransaction: Transaction = {
    lock: "write",
    queryRows: (...call) =>
      page.evaluate((values) => window.preview!.services.database.queryRows(...values), call),
    async executeScript(sql) {
      statements.push(sql);
    },
    async runStatement(sql, parameters = []) {
      const literals = parameters.map(formatSqlLiteral);
      statements.push(sql.replaceAll("?", () => literals.shift() ?? "NULL"));
    },
  };
  await cloneOldestSpot(recordingTransaction, copyCount);

  // Unlike BEGIN, a savepoint also works while the app has a transaction open.
  const script = ["SAVEPOINT clone", ...statements, "RELEASE clone"].join(";");
  await page.evaluate((sql) => window.preview!.services.database.executeScript(sql), script);
}

function formatSqlLiteral(value: SqlValue): string {
  return typeof value === "string" ? `'${value.replaceAll("'", "''")}'` : String(value);
}
