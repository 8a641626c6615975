import AppWindow from 'lucide-react-native/icons/app-window';
import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Link from 'lucide-react-native/icons/link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';

const STATEMENTS = [
    { key: 'noTracking', icon: EyeOff },
    { key: 'onDevice', icon: Sparkles },
    { key: 'cloud', icon: Cloud },
    { key: 'links', icon: Link },
    { key: 'webView', icon: AppWindow },
    { key: 'purchase', icon: CreditCard },
] as const;

export function PrivacyScreen(): ReactElement {
    const { t } = useTranslation('settings');
    return (
        <Screen>
            <ScreenHeader hasReadableWidth variant="back" title={t('privacy.title')} />
            <ScreenScrollView className="gap-6 pt-2">
                <Text variant="reader" className="leading-7">
                    {t('privacy.introduction')}
                </Text>
                {STATEMENTS.map(({ key, icon }) => (
                    <View key={key} className="flex-row gap-3.5">
                        <View className="h-10 w-10 items-center justify-center rounded-field bg-accent-fill">
                            <Icon icon={icon} color="accent" />
                        </View>
                        <View className="flex-1 gap-0.5">
                            <Text role="heading" variant="list" className="font-semibold">
                                {t(`privacy.${key}.title`)}
                            </Text>
                            <Text color="muted" className="leading-[21px]">
                                {t(`privacy.${key}.text`)}
                            </Text>
                        </View>
                    </View>
                ))}
            </ScreenScrollView>
        </Screen>
    );
}
