import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {openLogbook} from '@/app/startup/openLogbook';
import type {Conditions} from '../../dev/fakes/conditions';
import {createNodeDevice} from '../../dev/node/nodeDevice';
import {loadOldSqlJs} from './oldSqlite';

const rootDirectories: string[] = [];

afterAll(() =>
  rootDirectories.forEach(directory => rmSync(directory, {recursive: true})),
);

/**
 * A simulated phone with real files, on which the app has not started yet. It runs the old SQLite,
 * so Jest covers the oldest supported phones and the end-to-end tests cover current ones.
 */
export function createTestDevice(conditions: Partial<Conditions> = {}) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'platebook-'));
  rootDirectories.push(rootDirectory);
  return createNodeDevice({rootDirectory, conditions, loadSqlJs: loadOldSqlJs});
}

/** A simulated phone with an open, empty logbook. */
export async function openTestLogbook(conditions: Partial<Conditions> = {}) {
  const device = createTestDevice(conditions);
  return {...device, ...(await openLogbook(device.services))};
}
