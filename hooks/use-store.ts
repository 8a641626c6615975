import type { Store } from '@/stores/db/store';
import { createRequiredContext } from './required-context';

export const [StoreContext, useStore] = createRequiredContext<Store>('StoreContext');
