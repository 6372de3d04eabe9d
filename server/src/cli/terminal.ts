import type { Output } from './controlSocket';

const barWidth = 30;

function clearBar(): void {
  if (process.stderr.isTTY) process.stderr.write('\r\x1b[K');
}

export const terminal: Output = {
  print(line) {
    clearBar();
    process.stdout.write(`${line}\n`);
  },
  progress(label, share) {
    if (!process.stderr.isTTY) return;
    const done = Math.min(1, Math.max(0, share));
    const bar = '█'.repeat(Math.round(done * barWidth)).padEnd(barWidth, '░');
    process.stderr.write(`\r${bar} ${Math.round(done * 100)} % ${label}\x1b[K`);
  },
};

export function printFailure(message: string): void {
  clearBar();
  process.stderr.write(`petri: ${message}\n`);
}
