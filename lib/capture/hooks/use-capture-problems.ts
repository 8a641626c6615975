import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { CaptureProblem } from '@/lib/capture/capture-problems';
import { useInboxImporter } from './use-inbox-importer';

/** Returns what went wrong with shares and has not been dismissed. */
export function useCaptureProblems(): CaptureProblem[] {
    const importer = useInboxImporter();
    const { data: problems = [], refetch } = useQuery({
        queryKey: ['captureProblems'],
        queryFn: importer.getProblems,
    });

    useEffect(() => {
        // The cached problems may have changed while no notice was mounted.
        refetch();
        return importer.subscribeToProblems(() => refetch());
    }, [importer, refetch]);
    return problems;
}
