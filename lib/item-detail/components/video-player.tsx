import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsFileDownloaded } from '@/hooks/use-is-file-downloaded';
import { useServices } from '@/hooks/use-services';

function VideoMessage({ icon, message }: { icon: IconComponent; message: string }): ReactElement {
    return (
        <View className="flex-1 items-center justify-center gap-3 px-10">
            <Icon icon={icon} size={32} color="white" strokeWidth={1.75} />
            <Text color="white" className="max-w-[320px] text-center">
                {message}
            </Text>
        </View>
    );
}

function FilePlayer({ path }: { path: string }): ReactElement {
    const { t } = useTranslation('item-detail');
    const { fileStore } = useServices();
    const player = useVideoPlayer(fileStore.getUri(path));
    const { status } = useEvent(player, 'statusChange', { status: player.status });
    useEffect(() => {
        player.play();
    }, [player]);

    if (status === 'error')
        return <VideoMessage icon={VideoOff} message={t('media.videoFailed')} />;
    return (
        <VideoView
            testID="video-player"
            player={player}
            nativeControls
            style={{ width: '100%', height: '100%' }}
        />
    );
}

/** Plays the video file at `path` with the system's controls for as long as it is mounted. */
export function VideoPlayer({ path }: { path: string }): ReactElement | null {
    const { t } = useTranslation('item-detail');
    const isDownloaded = useIsFileDownloaded(path);
    if (isDownloaded === undefined) return null;
    if (!isDownloaded)
        return <VideoMessage icon={CloudDownload} message={t('media.notDownloaded')} />;
    return <FilePlayer path={path} />;
}
