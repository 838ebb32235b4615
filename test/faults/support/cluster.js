// Two production servers, with a proxy on every connection into and out of them:
// devices → network → load balancer → servers → database, SMTP and push.
import path from 'node:path';
import pg from 'pg';
import {deploy} from '../../support/production.js';
import {openProductionClient} from '../../support/productionClient.js';
import {startLoadBalancer} from './loadBalancer.js';
import {createMediaDirectory} from './mediaDirectory.js';
import {startPushService} from './pushService.js';
import {startServerProcess} from './serverProcess.js';
import {startTcpProxy} from './tcpProxy.js';

const SERVER_NAMES = ['server-a', 'server-b'];

const startProxyTo = ({port}) => startTcpProxy({host: '127.0.0.1', port});

function startDatabaseProxy(databaseUrl) {
  const {host, port} = new pg.Client(databaseUrl);
  return startTcpProxy(
    path.isAbsolute(host) ? {path: `${host}/.s.PGSQL.${port}`} : {host, port},
  );
}

function getProxiedDatabaseUrl(databaseUrl, proxy, applicationName) {
  const {user, password, database} = new pg.Client(databaseUrl);
  const query = new URLSearchParams({
    user,
    password: password ?? '',
    application_name: applicationName,
  });
  return `postgres://127.0.0.1:${proxy.port}/${database}?${query}`;
}

/** Calls `addCleanup` with the function that closes each resource, as it opens them. */
export async function startCluster(addCleanup) {
  const site = await deploy();
  addCleanup(site.remove);
  const servers = [];
  const mediaDirectory = await createMediaDirectory(site.env.MEDIA_DIR);
  const pushService = await startPushService();
  const loadBalancer = await startLoadBalancer(() =>
    servers.map((server) => server.getPort()),
  );
  const proxies = {
    network: await startProxyTo(loadBalancer),
    database: await startDatabaseProxy(site.env.DATABASE_URL),
    smtp: await startProxyTo(site.inbox),
    push: await startProxyTo(pushService),
  };
  for (const resource of [pushService, loadBalancer, ...Object.values(proxies)])
    addCleanup(resource.close);

  // For setup and assertions, so it bypasses the proxies.
  const api = await openProductionClient(
    site,
    `http://127.0.0.1:${loadBalancer.port}`,
  );
  addCleanup(api.close);

  async function addServer(name) {
    const env = {
      TLS_CERT: '',
      TLS_KEY: '',
      TRUST_PROXY: '127.0.0.1',
      DATABASE_URL: getProxiedDatabaseUrl(
        site.env.DATABASE_URL,
        proxies.database,
        name,
      ),
      MEDIA_DIR: mediaDirectory.path,
      SMTP_URL: `smtp://127.0.0.1:${proxies.smtp.port}`,
      PUSH_GATEWAY: path.join(import.meta.dirname, 'pushGateway.js'),
      PUSH_SERVICE_URL: `http://127.0.0.1:${proxies.push.port}`,
    };
    const server = await startServerProcess(site, env);
    addCleanup(server.kill);
    servers.push({name, ...server});
  }
  await Promise.all(SERVER_NAMES.map(addServer));

  return {
    api,
    servers,
    proxies,
    deviceUrl: `http://127.0.0.1:${proxies.network.port}`,
    mediaDirectory,
    countPendingRequests: loadBalancer.countPendingRequests,
    pushes: pushService.pushes,
    queryRows: async (sql, values) => (await api.pool.query(sql, values)).rows,
  };
}
