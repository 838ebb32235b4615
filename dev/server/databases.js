import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';
import {unreachable} from '../../server/database/connection.js';
import {StartError} from '../../server/errors.js';

// Where Debian and Ubuntu keep PostgreSQL's socket; Homebrew and Postgres.app use /tmp.
const DEBIAN_SOCKETS = '/var/run/postgresql';

const NO_SUCH_ROLE = '28000';
const NO_SUCH_DATABASE = '3D000';
const NOT_ALLOWED = '42501';

/** A database on the server that DATABASE_URL names, or else on the local socket. */
export function databaseUrl(name) {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL.replace(
      /^(\w+:\/\/[^/?]*)[^?]*/,
      `$1/${name}`,
    );
  }
  const query = new URLSearchParams({
    host: existsSync(DEBIAN_SOCKETS) ? DEBIAN_SOCKETS : '/tmp',
    user: userInfo().username,
  });
  return `postgres:///${name}?${query}`;
}

async function runOn(url, statement) {
  const client = new pg.Client(url);
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function explain(url, error) {
  const {user} = new pg.Client(url);
  if (!user) {
    return new StartError(
      'DATABASE_URL names no user: add one, as in postgres://me@host/stepwell_dev.',
    );
  }
  if (error.code === NO_SUCH_ROLE) {
    return new StartError(
      `PostgreSQL has no user “${user}”: run \`sudo -u postgres createuser --createdb ${user}\`.`,
    );
  }
  if (error.code === NOT_ALLOWED) {
    return new StartError(
      `PostgreSQL’s user “${user}” was made without \`createuser --createdb\`: run \`sudo -u postgres psql -c 'alter role "${user}" createdb'\`.`,
    );
  }
  return unreachable(url, error);
}

async function administer(statement) {
  const url = databaseUrl('postgres');
  try {
    await runOn(url, statement);
  } catch (error) {
    throw explain(url, error);
  }
}

const nameIn = (url) => pg.escapeIdentifier(new pg.Client(url).database);

export async function ensureDatabase(url) {
  try {
    await runOn(url, 'select 1');
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) throw explain(url, error);
    await administer(`create database ${nameIn(url)}`);
  }
}

export const dropDatabase = (url) =>
  administer(`drop database if exists ${nameIn(url)} with (force)`);
