import { EXCHANGES, type Exchange, type Listing } from '@chart-analyzer/core/contract';
import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { api } from '@/services/api';
import { explainFailure } from '@/services/connection';
import { cacheListings, readCachedListings } from '@/storage/cache';

interface Directory {
  listings?: Listing[];
  failure?: string;
}

export const useDirectories = create<Record<Exchange, Directory>>(() => ({ NASDAQ: {}, NYSE: {} }));

const loading = new Set<Exchange>();
const heldListings = (exchange: Exchange) => useDirectories.getState()[exchange].listings;

/** Shows the cached list at once, and then the backend's. */
export async function refreshListings(exchange: Exchange): Promise<void> {
  if (loading.has(exchange)) return;
  loading.add(exchange);
  const show = (directory: Directory) => useDirectories.setState({ [exchange]: directory });
  show({ listings: heldListings(exchange) });
  const cacheShown =
    heldListings(exchange) ??
    readCachedListings(exchange).then((listings) => heldListings(exchange) ?? show({ listings }));
  try {
    const listings = await api.getSymbols(exchange);
    show({ listings });
    void cacheListings(exchange, listings);
  } catch (error) {
    await cacheShown;
    show({ listings: heldListings(exchange), failure: explainFailure(error) });
  } finally {
    loading.delete(exchange);
  }
}

/** Loads the directories where a page was opened by its address, before Markets has. */
export function useListing(ticker: string): Listing | undefined {
  const directories = useDirectories();
  const listing = useMemo(
    () =>
      EXCHANGES.map((exchange) => directories[exchange].listings?.find((each) => each.ticker === ticker)).find(Boolean),
    [directories, ticker],
  );
  const unknown = !listing;
  useEffect(() => {
    if (unknown) EXCHANGES.filter((exchange) => !heldListings(exchange)).forEach(refreshListings);
  }, [unknown]);
  return listing;
}
