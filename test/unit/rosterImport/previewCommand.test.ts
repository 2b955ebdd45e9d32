import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { writeClever } from '../../support/rosters/formatWriters';
import { createSourceDistrict } from '../../support/rosters/sourceDistrict';
import { toBytes } from '../../support/rosters/uploads';

const workingDirectory = mkdtempSync(join(tmpdir(), 'musterbell-preview-'));
afterAll(() => rmSync(workingDirectory, { recursive: true }));

mkdirSync(join(workingDirectory, 'export'));
for (const [name, rows] of Object.entries(writeClever(createSourceDistrict()))) {
  writeFileSync(join(workingDirectory, 'export', name), toBytes(rows));
}

function runPreview(path) {
  const args = ['--import', 'tsx', 'scripts/district/index.ts', 'preview', path, '--json'];
  const env = { ...process.env, INIT_CWD: workingDirectory };
  return spawnSync(process.execPath, args, { env, encoding: 'utf8' });
}

test('preview prints the counts of a directory relative to the caller', () => {
  expect(JSON.parse(runPreview('export').stdout)).toEqual({
    schools: 2,
    staff: 3,
    classes: 3,
    students: 4,
    enrolments: 4,
    problems: [],
  });
});

test('preview exits non-zero with the reason', () => {
  expect(runPreview('export/sections.csv')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('is missing schools.csv'),
  });
});
