import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { loadOffers } from '../../redux/billingThunks';

const LOADING = { status: 'loading', offers: [] };
const FAILED = { status: 'failed', offers: [] };

function toResult(offers) {
  const yearlyFirst = [...offers].sort((first, second) => second.price - first.price);
  return offers.length === 0 ? FAILED : { status: 'loaded', offers: yearlyFirst };
}

/** Loads the store's plans. `status` is 'loading', 'loaded' or 'failed'. */
export function useOffers() {
  const dispatch = useDispatch();
  const [result, setResult] = useState(LOADING);
  const isLoading = result === LOADING;

  useEffect(() => {
    if (isLoading) {
      dispatch(loadOffers())
        .then(toResult, () => FAILED)
        .then(setResult);
    }
  }, [dispatch, isLoading]);

  return { ...result, reloadOffers: () => setResult(LOADING) };
}
