// Preloaded into a server with --import. Like a container's memory limit, it
// kills the process once its peak resident size exceeds MEMORY_CAP_MB.
import {appendFileSync} from 'node:fs';
import {isMainThread} from 'node:worker_threads';

const CHECK_INTERVAL_MS = 50;

function enforceCap() {
  const peakMb = Math.ceil(process.resourceUsage().maxRSS / 1024);
  appendFileSync(process.env.MEMORY_LOG, `${peakMb}\n`);
  if (peakMb > Number(process.env.MEMORY_CAP_MB))
    process.kill(process.pid, 'SIGKILL');
}

if (isMainThread) setInterval(enforceCap, CHECK_INTERVAL_MS).unref();
