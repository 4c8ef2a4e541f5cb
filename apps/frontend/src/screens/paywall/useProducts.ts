import { useEffect, useEffectEvent, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';
import { useOnline } from '../../hooks/useWatched';
import type { Product } from '../../platform/billing';
import type { FailureCode } from '../../platform/failure';

interface ProductsState {
  /** Empty until loaded. */
  products: Product[];
  failure: FailureCode | null;
  reloadProducts(): void;
}

/** Loads the store's products on mount and, until that succeeds, whenever connectivity changes. */
export function useProducts(): ProductsState {
  const { premium } = useJournal();
  const isOnline = useOnline();
  const [products, setProducts] = useState<Product[]>([]);
  const load = useAction(async () => setProducts(await premium.getProducts()));

  const loadIfEmpty = useEffectEvent(() => {
    if (products.length === 0) load.run();
  });
  useEffect(() => loadIfEmpty(), [isOnline]);

  return { products, failure: load.failure, reloadProducts: load.run };
}
