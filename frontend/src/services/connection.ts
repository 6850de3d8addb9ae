import type { BackendStatus } from '@chart-analyzer/core/contract';
import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { api } from './api';
import { ApiFailure } from './market-api';

const RECHECK_MS = 2000;

/** Online means that the backend answers, which a backend on the same machine does with no network at all. */
export const useConnection = create<{ online: boolean; status?: BackendStatus }>(() => ({ online: true }));

export const useOnline = () => useConnection((connection) => connection.online);

let recheck: ReturnType<typeof setTimeout> | undefined;
let latestCheck = 0;

/** Asks the backend for its status, and keeps asking for as long as it does not answer. */
export async function checkBackend(): Promise<void> {
  clearTimeout(recheck);
  const check = ++latestCheck;
  const status = await api.getStatus().catch(() => undefined);
  if (check !== latestCheck) return;
  useConnection.setState(status ? { online: true, status } : { online: false });
  if (!status) recheck = setTimeout(checkBackend, RECHECK_MS);
}

/** The words to show for a failed request. One that got no answer also starts a check on the backend. */
export function explainFailure(error: unknown): string {
  if (!(error instanceof ApiFailure)) return 'Something went wrong in the app.';
  if (error.status === undefined) void checkBackend();
  return error.message;
}

export function watchConnection(): () => void {
  // Left on, this check would call a third party's host from iPhones.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stop = NetInfo.addEventListener(({ isConnected }) => {
    // A lost network stalls open sockets without closing them, so nothing else would notice in time.
    if (isConnected === false) useConnection.setState({ online: false });
    void checkBackend();
  });
  return () => {
    stop();
    clearTimeout(recheck);
    latestCheck++;
  };
}
