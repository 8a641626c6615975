import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidManifest,
    withDangerousMod,
} from 'expo/config-plugins';

/**
 * Android stops backing up an app whose data exceeds 25 MB, so the cloud backup holds only
 * `auto-backup/` in the document directory. The library reaches the cloud through sync.
 */
const CLOUD_BACKUP_RULE = '<include domain="file" path="auto-backup/" />';

const RULE_FILES = {
    // Android 11 and earlier.
    'backup_rules.xml': `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
    ${CLOUD_BACKUP_RULE}
</full-backup-content>
`,
    // Android 12 and later. The 25 MB quota does not apply to a device-to-device transfer.
    'data_extraction_rules.xml': `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>
        ${CLOUD_BACKUP_RULE}
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="." />
    </device-transfer>
</data-extraction-rules>
`,
};

const withRuleFiles: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'android',
        async (modConfig) => {
            const { platformProjectRoot } = modConfig.modRequest;
            const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/xml');
            await mkdir(outputDirectory, { recursive: true });
            for (const [fileName, content] of Object.entries(RULE_FILES)) {
                await writeFile(path.join(outputDirectory, fileName), content);
            }
            return modConfig;
        },
    ]);

/** Selects the files that Android's Auto Backup and device transfer copy. */
const withBackupRules: ConfigPlugin = (config) =>
    withAndroidManifest(withRuleFiles(config), (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        application.$['android:fullBackupContent'] = '@xml/backup_rules';
        application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
        return modConfig;
    });

export default withBackupRules;
