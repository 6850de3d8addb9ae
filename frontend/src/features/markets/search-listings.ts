import { canonicalTicker, type Listing } from '@chart-analyzer/core/contract';

/** Each word follows a space, so that a search for " word" matches only where a word begins. */
function spacedWords(text: string): string {
  return ` ${text
    .toLowerCase()
    .replace(/['’.]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()}`;
}

const wordsByList = new WeakMap<Listing[], string[]>();

/** The exact ticker, then tickers that start with the query, then names with a word starting with each of its words. */
export function searchListings(listings: Listing[], query: string): Listing[] {
  if (!query) return listings;
  const names = wordsByList.get(listings) ?? listings.map(({ name }) => spacedWords(name));
  wordsByList.set(listings, names);
  const ticker = canonicalTicker(query.replace(/^\$/, ''));
  const words = spacedWords(query).match(/ \S+/g);

  const [exact, byTicker, byName]: Listing[][] = [[], [], []];
  listings.forEach((listing, index) => {
    if (listing.ticker === ticker) exact.push(listing);
    else if (listing.ticker.startsWith(ticker) || listing.ticker.replace('.', '') === ticker) byTicker.push(listing);
    else if (words?.every((word) => names[index].includes(word))) byName.push(listing);
  });
  return [...exact, ...byTicker, ...byName];
}
