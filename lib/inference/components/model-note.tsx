import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useModelNote } from '@/lib/inference/hooks/use-model-note';
import { useModelStatus } from '@/lib/inference/hooks/use-model-status';

/** The text of a section's footer. */
export function ModelNote(): ReactElement {
    const { t } = useTranslation('model');
    const note = useModelNote();
    const isUnsupported = useModelStatus()?.startsWith('unsupported');
    return <>{isUnsupported ? t('status.withoutModel', { reason: note }) : note}</>;
}
