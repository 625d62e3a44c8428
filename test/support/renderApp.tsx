import { readFileSync } from "node:fs";

import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import type { Database } from "@/services/database";
import type { BundledDatabaseName } from "@/services/databaseFiles";

import { completeScenario } from "./defaultScenario";
import { openSqlJsDatabase } from "./sqlJsDatabase";
import { createFakeServices, type FakeServices } from "../../dev/fakeServices";
import { applyScenario, type Scenario } from "../../dev/scenario";

const bundledDatabases: Partial<Record<BundledDatabaseName, Promise<Database>>> = {};

/** A bundled database is read-only, so the launches of one test file share each query's rows. */
function memoizeQueries(database: Database): Database {
  const rowsByQuery = {};
  return {
    ...database,
    queryRows: (sql, parameters) =>
      (rowsByQuery[JSON.stringify([sql, parameters])] ??= database.queryRows(sql, parameters)),
  };
}

function openBundledDatabase(name: BundledDatabaseName) {
  bundledDatabases[name] ??= openSqlJsDatabase(readFileSync(`assets/data/${name}-v1.db`)).then(
    memoizeQueries,
  );
  return bundledDatabases[name];
}

/** Creates fakes in the state that `scenario` describes, with `user.db` on real SQLite. */
export async function createTestServices(scenario: Scenario = {}) {
  const userDatabase = await openSqlJsDatabase();
  const services = createFakeServices({
    openUserDatabase: async () => userDatabase,
    openBundledDatabase,
  });
  await applyScenario(services, completeScenario(scenario));
  return { ...services, userDatabase };
}

/** Mounts the real `App` and waits until its providers have read the stored data. */
export async function launchApp(services: FakeServices) {
  render(<App services={services} />);
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

/** Launches the app in `scenario` and returns its fakes. */
export async function renderApp(scenario?: Scenario) {
  const services = await createTestServices(scenario);
  await launchApp(services);
  return services;
}

/** Unmounts the app and launches it again on the same stored data. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  await launchApp(services);
}

/** Waits for the enabled button named `name`, presses it and lets its promises settle. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole("button", { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function openTab(name: string) {
  const tab = await screen.findByLabelText(`${name} tab`);
  await act(async () => fireEvent.press(tab));
}

export async function typeText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
