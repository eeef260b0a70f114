import { create } from 'zustand';

import { Problem, type Route, type Variant, type VariantKey } from '@core/model';

interface Offer {
  variants: Variant[];
  selectedKey: VariantKey;
  /** More variants may arrive. */
  isSearching: boolean;
  /** Why there are fewer than the rider would expect. */
  notice: string | null;
}

/** Reports variants as it finds them, and ends with the offer's notice. */
export type VariantSearch = (
  onVariant: (variant: Variant) => void,
  signal: AbortSignal,
) => Promise<string | null>;

const SETTLED = { selectedKey: 'A', isSearching: false, notice: null } as const;

/** The routes that Route Ready shows. */
export const useOffer = create<Offer>(() => ({ ...SETTLED, variants: [] }));

let running: AbortController | undefined;

export const selectOfferedRoute = ({ variants, selectedKey }: Offer): Route | undefined =>
  variants.find(({ key }) => key === selectedKey)?.route;

export const selectVariant = (selectedKey: VariantKey): void => useOffer.setState({ selectedKey });

export function stopSearching(): void {
  running?.abort();
  useOffer.setState({ isSearching: false });
}

function replaceOffer(variants: Variant[]): void {
  stopSearching();
  useOffer.setState({ ...SETTLED, variants });
}

export const offerRoute = (route: Route): void => replaceOffer([{ key: 'A', route }]);

export const clearOffer = (): void => replaceOffer([]);

export function updateOffered(route: Route): void {
  useOffer.setState(({ variants }) => ({
    variants: variants.map((variant) => (variant.route.id === route.id ? { ...variant, route } : variant)),
  }));
}

/** Resolves with the first variant, while the rest are still sought. Until then the old offer stands. */
export function offerSearch(search: VariantSearch): Promise<void> {
  stopSearching();
  running = new AbortController();
  const { signal } = running;
  return new Promise((resolve, reject) => {
    const add = (variant: Variant): void => {
      if (signal.aborted) return;
      useOffer.setState(({ variants }) =>
        variant.key === 'A'
          ? { ...SETTLED, variants: [variant], isSearching: true }
          : { variants: [...variants, variant] },
      );
      resolve();
    };
    signal.addEventListener('abort', () => reject(new Problem('problem.cancelled')));
    search(add, signal).then(
      (notice) => signal.aborted || useOffer.setState({ isSearching: false, notice }),
      (error: unknown) => {
        if (!signal.aborted) useOffer.setState({ isSearching: false });
        reject(error);
      },
    );
  });
}
