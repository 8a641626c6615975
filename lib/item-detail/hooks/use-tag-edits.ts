import { useAction } from '@/hooks/use-action';
import { addUserTag, removeUserTag } from '@/stores/db/user-tags';

/** Each function resolves to whether the edit was written. */
interface TagEdits {
    addTags(labels: readonly string[]): Promise<boolean>;
    removeTag(label: string): Promise<boolean>;
}

export function useTagEdits(itemId: string): TagEdits {
    const runAction = useAction();
    return {
        async addTags(labels) {
            const result = await runAction((store) =>
                store.write(async (transaction) => {
                    for (const label of labels) await addUserTag(transaction, itemId, label);
                })
            );
            return result.isDone;
        },
        async removeTag(label) {
            const result = await runAction((store) =>
                store.write((transaction) => removeUserTag(transaction, itemId, label))
            );
            return result.isDone;
        },
    };
}
