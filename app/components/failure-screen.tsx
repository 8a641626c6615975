import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenScrollView } from '@/components/ui/screen';

const FAILURE_ICONS = {
    unexpected: TriangleAlert,
    databaseUnavailable: HardDrive,
    newerDatabase: CircleArrowUp,
};

interface FailureScreenProps {
    failure: keyof typeof FAILURE_ICONS;
    onRetry?(): void;
}

/** Fills the window when the app cannot show the library. */
export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen>
            <ScreenScrollView>
                <EmptyState
                    icon={FAILURE_ICONS[failure]}
                    title={t(`failures.${failure}.title`)}
                    message={t(`failures.${failure}.message`)}
                    action={
                        onRetry && {
                            label: t('actions.tryAgain'),
                            variant: 'primary',
                            onPress: onRetry,
                        }
                    }
                    className="px-4"
                />
            </ScreenScrollView>
        </Screen>
    );
}
