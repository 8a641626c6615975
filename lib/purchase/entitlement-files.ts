import type { FileStore } from '@/services/file-store';
import type { Services } from '@/services/services';
import { type Entitlement, entitlementSchema, isPurchased } from '@/stores/db/entitlement';
import { getTrialEndTime } from '@/utils/trial';

/** In `ShareInbox.files`. The Swift and Kotlin share sheets read it. */
export const SHARE_SHEET_FILE_PATH = 'entitlement.json';
/** In the only directory that Android's Auto Backup carries. */
export const BACKUP_FILE_PATH = 'auto-backup/entitlement.json';

function writeJson(files: FileStore, path: string, value: unknown): Promise<void> {
    return files.writeBytes(path, new TextEncoder().encode(JSON.stringify(value)));
}

/** Returns `null` when there is no file. Rejects when the file is invalid. */
export async function readBackupEntitlement(fileStore: FileStore): Promise<Entitlement | null> {
    if ((await fileStore.getByteCount(BACKUP_FILE_PATH)) === null) return null;
    const json = new TextDecoder().decode(await fileStore.readBytes(BACKUP_FILE_PATH));
    return entitlementSchema.parse(JSON.parse(json));
}

/**
 * Copies `entitlement` to where the database is out of reach. The backup includes the receipts:
 * the trial start alone would lock a paying user who is offline after a reinstall.
 */
export async function writeEntitlementFiles(
    { fileStore, shareInbox }: Pick<Services, 'fileStore' | 'shareInbox'>,
    entitlement: Entitlement
): Promise<void> {
    if (entitlement.trialStart === null) return;
    await writeJson(shareInbox.files, SHARE_SHEET_FILE_PATH, {
        version: 1,
        trialEndsAt: getTrialEndTime(entitlement.trialStart),
        isPurchased: isPurchased(entitlement),
    });
    await writeJson(fileStore, BACKUP_FILE_PATH, entitlement);
}
