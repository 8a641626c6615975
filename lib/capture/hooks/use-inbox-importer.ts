import { createRequiredContext } from '@/hooks/required-context';
import type { InboxImporter } from '@/lib/capture/inbox-importer';

export const [InboxImporterContext, useInboxImporter] =
    createRequiredContext<InboxImporter>('InboxImporterContext');
