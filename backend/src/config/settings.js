import path from 'node:path';
import { z } from 'zod';
import { StartupError } from '../platform/errors.js';
import { loadFolder } from '../platform/loadFolder.js';

// Each area exports a zod shape of its variables. It may also list those that production must set,
// and `check` them against each other.
const areas = await loadFolder('config/areas');
const schema = z.object(Object.assign({}, ...areas.map((area) => area.default)));
const requiredInProduction = areas.flatMap((area) => area.requiredInProduction ?? []);

/** The checked settings, under their variables' names. Filled by `loadSettings`. */
export const settings = {};

export function loadSettings(env) {
  const given = Object.fromEntries(
    Object.entries(env)
      .map(([name, value]) => [name, String(value ?? '').trim()])
      .filter(([, value]) => value !== ''),
  );
  const production = given.NODE_ENV === 'production';
  const { data, error } = schema.safeParse(given);
  const problems = [
    ...(production ? requiredInProduction : [])
      .filter((name) => !given[name])
      .map((name) => `${name} is required in production`),
    ...(error?.issues ?? []).map((issue) => `${issue.path[0]}: ${issue.message}`),
    ...(data ? areas.flatMap((area) => area.check?.(data) ?? []) : []),
  ];
  if (problems.length > 0) {
    throw new StartupError(['Check these settings:', ...problems].join('\n  '));
  }

  for (const name of Object.keys(settings)) delete settings[name];
  return Object.assign(settings, data, {
    production,
    HOST: data.HOST ?? (production ? '0.0.0.0' : '127.0.0.1'),
    DATA_DIR: path.resolve(data.DATA_DIR),
    SIGN_IN_RATE_LIMIT: data.SIGN_IN_RATE_LIMIT ?? (production ? 60 : data.API_RATE_LIMIT),
  });
}
