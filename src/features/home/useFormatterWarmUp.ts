import {useEffect} from 'react';
import {formatDate} from '../../domain/format/formatDate';
import {formatPrice} from '../../domain/price';
import {useServices} from '../../shared/providers/ServicesProvider';

/** After Home's entrance, and before a user can choose an action. */
const WARM_UP_DELAY_MS = 350;

/**
 * The first use of `Intl` loads the locale data, which takes as long as mounting a
 * screen. This does it while the user reads Home, ahead of Setup and the Verdict.
 */
export function useFormatterWarmUp(): void {
  const {locale} = useServices();
  useEffect(() => {
    const timer = setTimeout(() => {
      const languageTag = locale.getLanguageTag();
      formatPrice(0, locale.getCurrencyCode(), languageTag);
      formatDate(new Date().toISOString(), languageTag);
    }, WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [locale]);
}
