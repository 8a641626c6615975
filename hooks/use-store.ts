import type { RowReader } from '@/stores/db/transaction';
import { createRequiredContext } from './required-context';

/** Read access only. `useAction` provides write access, after it has checked the lock. */
export const [StoreContext, useStore] = createRequiredContext<RowReader>('StoreContext');
