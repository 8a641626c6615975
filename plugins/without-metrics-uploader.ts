import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const PACKAGE_NAME = 'com.google.android.datatransport.runtime';

const SERVICE_NAMES = [
    'backends.TransportBackendDiscovery',
    'scheduling.jobscheduling.JobInfoSchedulerService',
];
const RECEIVER_NAMES = ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'];

function createRemoval(className: string): {
    $: { 'android:name': string; 'tools:node': 'remove' };
} {
    return { $: { 'android:name': `${PACKAGE_NAME}.${className}`, 'tools:node': 'remove' } };
}

/**
 * ML Kit uploads usage metrics through Google's datatransport library and has no setting against
 * that. This removes the library's backend and schedulers from the merged manifest.
 */
const withoutMetricsUploader: ConfigPlugin = (config) =>
    withAndroidManifest(config, (modConfig) => {
        const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
        application.service = [...(application.service ?? []), ...SERVICE_NAMES.map(createRemoval)];
        application.receiver = [
            ...(application.receiver ?? []),
            ...RECEIVER_NAMES.map(createRemoval),
        ];
        return modConfig;
    });

export default withoutMetricsUploader;
