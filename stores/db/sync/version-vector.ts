/** The number of the latest known edit of each replica. */
export type VersionVector = Record<string, number>;

export function mergeVectors(first: VersionVector, second: VersionVector): VersionVector {
    const merged = { ...first };
    for (const [replicaId, editNumber] of Object.entries(second)) {
        merged[replicaId] = Math.max(editNumber, merged[replicaId] ?? 0);
    }
    return merged;
}

export function containsEdit(
    vector: VersionVector,
    replicaId: string,
    editNumber: number
): boolean {
    return editNumber <= (vector[replicaId] ?? 0);
}

export function containsAllEdits(vector: VersionVector, edits: VersionVector): boolean {
    return Object.entries(edits).every(([replicaId, editNumber]) =>
        containsEdit(vector, replicaId, editNumber)
    );
}
