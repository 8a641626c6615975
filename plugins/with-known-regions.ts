import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

/** Lists `languageTags` as the Xcode project's localizations, for the share extension's strings. */
const withKnownRegions: ConfigPlugin<string[]> = (config, languageTags) =>
    withXcodeProject(config, (projectConfig) => {
        for (const languageTag of languageTags) {
            // The project file quotes a value that contains a hyphen.
            const region = languageTag.includes('-') ? `"${languageTag}"` : languageTag;
            projectConfig.modResults.addKnownRegion(region);
        }
        return projectConfig;
    });

export default withKnownRegions;
